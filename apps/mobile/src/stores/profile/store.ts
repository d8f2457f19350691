import { type Photo, type ProfileInput, profileSchema } from '@cpr-alert/core';

import { deletePhoto, getProfile, putPhoto, putProfile } from '@/api/account';
import { createCachedStore } from '@/stores/common/cached-store';

export const useProfileStore = createCachedStore({
  key: 'profile',
  schema: profileSchema,
  load: getProfile,
  actions: (put) => ({
    /** The first save is the registration. */
    save: async (input: ProfileInput): Promise<void> => put(await putProfile(input)),
    savePhoto: async (photo: Photo | null): Promise<void> => put(await (photo ? putPhoto(photo) : deletePhoto())),
  }),
});
