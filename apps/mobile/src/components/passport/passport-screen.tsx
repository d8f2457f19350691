import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/common/banner';
import { LastUpdated, Loaded } from '@/components/common/cached';
import { Body, Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useRefresh } from '@/hooks/use-refresh';
import { usePhotoStore } from '@/stores/photo/store';
import { useProfileStore } from '@/stores/profile/store';

import { PassportCard } from './passport-card';

/** On the page and not in a sheet, behind which Android would hide its question about the camera. */
function PhotoButtons(): ReactNode {
  const { t } = useTranslation();
  const { data, refresh, choose, remove } = usePhotoStore();
  useRefresh(refresh);
  const change = useAction((work: () => Promise<unknown>) => work());
  return (
    <View className="gap-2">
      <ErrorBanner message={change.error} />
      <View className="flex-row gap-2">
        {(['camera', 'gallery'] as const).map((source) => (
          <Button
            key={source}
            kind="outline"
            label={t(`passport.${source}`)}
            disabled={change.busy}
            onPress={() => change.run(() => choose(source))}
            className="flex-1"
          />
        ))}
      </View>
      {data?.uri ? (
        <Button
          kind="dangerLink"
          label={t('passport.removePhoto')}
          disabled={change.busy}
          onPress={() => change.run(remove)}
        />
      ) : null}
    </View>
  );
}

export function PassportScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore();
  useRefresh(profile.refresh);
  return (
    <Screen title={t('passport.title')}>
      <Loaded from={profile}>
        {(data) => (
          <Body>
            <LastUpdated from={profile} />
            <PassportCard profile={data} />
            <PhotoButtons />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
