import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/common/cached';
import { Screen } from '@/components/common/screen';
import { SetupProgress, type SetupProps } from '@/components/setup/setup-progress';
import { useRefresh } from '@/hooks/use-refresh';
import { useAvailabilityStore } from '@/stores/availability/store';

import { AvailabilityForm } from './availability-form';

export function AvailabilityScreen({ inSetup = false }: SetupProps): ReactNode {
  const { t } = useTranslation();
  const availability = useAvailabilityStore();
  useRefresh(availability.refresh);
  return (
    <Screen
      title={t('availability.title')}
      parent={inSetup ? '/setup/addresses' : '/home/more'}
      aside={inSetup ? <SetupProgress step="availability" /> : null}
    >
      <Loaded from={availability}>
        {(saved) => (
          <AvailabilityForm saved={saved} onContinue={inSetup ? () => router.push('/setup/permissions') : undefined} />
        )}
      </Loaded>
    </Screen>
  );
}
