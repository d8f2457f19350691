import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/common/cached';
import { Screen } from '@/components/common/screen';
import { SetupProgress } from '@/components/setup/setup-progress';
import { useProfileStore } from '@/stores/profile/store';

import { ProfileForm } from './profile-form';

export function RegistrationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.registration')} aside={<SetupProgress step="registration" />}>
      <ProfileForm />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore();
  return (
    <Screen title={t('profile.title')} parent="/home/more">
      <Loaded from={profile}>{(saved) => <ProfileForm saved={saved} />}</Loaded>
    </Screen>
  );
}
