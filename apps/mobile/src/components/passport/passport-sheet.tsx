import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/common/cached';
import { Sheet } from '@/components/ui/sheet';
import { useProfileStore } from '@/stores/profile/store';

import { PassportCard } from './passport-card';

/** The passport is needed on scene, when the tabs are out of reach. */
export function PassportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore();
  return (
    <Sheet title={t('passport.title')} onClose={onClose}>
      <Loaded from={profile}>{(data) => <PassportCard profile={data} />}</Loaded>
    </Sheet>
  );
}
