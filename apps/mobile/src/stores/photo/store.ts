import { z } from 'zod';

import { getPhoto } from '@/api/account';
import { type PhotoSource, pickPhoto } from '@/services/photo-picker';
import { createCachedStore } from '@/stores/common/cached-store';
import { useProfileStore } from '@/stores/profile/store';

/** `path` is the profile's `photoPath` that this picture belongs to. */
const keptPhotoSchema = z.object({ path: z.string().nullable(), uri: z.string().nullable() });
type KeptPhoto = z.infer<typeof keptPhotoSchema>;

function currentPath(): string | null {
  return useProfileStore.getState().data?.photoPath ?? null;
}

function kept(path: string | null, base64: string | null): KeptPhoto {
  return { path, uri: base64 && `data:image/jpeg;base64,${base64}` };
}

export const usePhotoStore = createCachedStore({
  key: 'photo',
  schema: keptPhotoSchema,
  async load() {
    const path = currentPath();
    return kept(path, path && (await getPhoto()).base64);
  },
  actions: (put) => ({
    async choose(source: PhotoSource): Promise<void> {
      const photo = await pickPhoto(source);
      if (!photo) return;
      await useProfileStore.getState().savePhoto(photo);
      put(kept(currentPath(), photo.base64));
    },
    async remove(): Promise<void> {
      await useProfileStore.getState().savePhoto(null);
      put(kept(null, null));
    },
  }),
});

/** Fetches the photo only if it has changed, so that the passport has it offline. */
export async function syncPhoto(): Promise<void> {
  const { data, refresh } = usePhotoStore.getState();
  if (useProfileStore.getState().data && data?.path !== currentPath()) await refresh();
}
