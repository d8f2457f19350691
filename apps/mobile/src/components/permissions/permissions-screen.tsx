import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Body, Footer, HomeBarSpace, Screen } from '@/components/common/screen';
import { LoadingView } from '@/components/common/state-views';
import { SetupProgress, type SetupProps } from '@/components/setup/setup-progress';
import { Button } from '@/components/ui/button';
import { BatteryCharging, Bell, MapPin, Maximize, MessageSquare, Siren } from '@/components/ui/icons';
import { useRefresh } from '@/hooks/use-refresh';
import { openSystemSettings } from '@/services/links';
import { givesPrecisePosition } from '@/services/location/access';
import { openBatterySettings } from '@/services/notifications';
import { usePermissionsStore } from '@/stores/permissions/store';
import { useSessionStore } from '@/stores/session/store';

import { PermissionCard } from './permission-card';

const IN_BROWSER = Platform.OS === 'web';
const PLACE = IN_BROWSER ? 'browser' : 'phone';

function LocationCard(): ReactNode {
  const { t } = useTranslation();
  const { location, requestLocation } = usePermissionsStore();
  const isBest = location === (IN_BROWSER ? 'while_using' : 'always');
  const isFirstAsk = location === 'undetermined';
  return (
    <PermissionCard
      icon={MapPin}
      title={t('permissions.location.title')}
      detail={t(`permissions.location.${PLACE}`)}
      state={t(`permissions.states.${location}`)}
      tone={isBest ? 'success' : isFirstAsk ? 'muted' : 'warning'}
      action={isBest ? undefined : { label: t('permissions.location.allow'), run: requestLocation, isFirstAsk }}
    />
  );
}

function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  const { notifications, requestNotifications } = usePermissionsStore();
  const isFirstAsk = notifications === 'undetermined';
  return (
    <PermissionCard
      icon={Bell}
      title={t('permissions.notifications.title')}
      detail={t(`permissions.notifications.${PLACE}`)}
      state={t(`permissions.states.${notifications}`)}
      tone={notifications === 'granted' ? 'success' : isFirstAsk ? 'muted' : 'warning'}
      action={
        isFirstAsk ? { label: t('permissions.notifications.allow'), run: requestNotifications, isFirstAsk } : undefined
      }
    />
  );
}

/** What only one of the platforms has. */
function PlatformCards(): ReactNode {
  const { t } = useTranslation();
  const { criticalAlerts, batteryRestricted } = usePermissionsStore();
  return (
    <>
      {criticalAlerts === null ? null : (
        <PermissionCard
          icon={Siren}
          title={t('permissions.critical.title')}
          detail={t('permissions.critical.detail')}
          state={t(criticalAlerts ? 'permissions.states.granted' : 'permissions.states.off')}
          tone={criticalAlerts ? 'success' : 'warning'}
        />
      )}
      {batteryRestricted === null ? null : (
        <PermissionCard
          icon={BatteryCharging}
          title={t('permissions.battery.title')}
          detail={t('permissions.battery.detail')}
          state={t(batteryRestricted ? 'permissions.states.restricted' : 'permissions.states.unrestricted')}
          tone={batteryRestricted ? 'warning' : 'success'}
          action={batteryRestricted ? { label: t('permissions.battery.open'), run: openBatterySettings } : undefined}
        />
      )}
      {Platform.OS === 'android' ? (
        <PermissionCard
          icon={Maximize}
          title={t('permissions.fullScreen.title')}
          detail={t('permissions.fullScreen.detail')}
          state={t('permissions.states.unreadable')}
          tone="muted"
        />
      ) : null}
    </>
  );
}

/** What has yet to be asked is no cause for a warning. */
function MissingBanner(): ReactNode {
  const { t } = useTranslation();
  const { location, notifications, canAlert } = usePermissionsStore();
  const isRefused =
    (location !== 'undetermined' && !givesPrecisePosition(location)) || (notifications !== 'undetermined' && !canAlert);
  if (!isRefused) return <Banner tone="info" icon={Bell} title={t('permissions.unasked')} />;
  return (
    <Banner
      tone="warning"
      icon={MessageSquare}
      title={t('permissions.smsOnly')}
      detail={t(`permissions.smsOnlyDetail.${PLACE}`)}
    />
  );
}

export function PermissionsScreen({ inSetup = false }: SetupProps): ReactNode {
  const { t } = useTranslation();
  const { isKnown, smsOnly, refresh } = usePermissionsStore();
  const finishSetup = useSessionStore((state) => state.finishSetup);
  useRefresh(refresh);

  return (
    <Screen
      title={t('permissions.title')}
      parent={inSetup ? '/setup/availability' : '/home/more'}
      aside={inSetup ? <SetupProgress step="permissions" /> : null}
    >
      {isKnown ? (
        <Body>
          {smsOnly ? <MissingBanner /> : null}
          <LocationCard />
          <NotificationsCard />
          {IN_BROWSER ? null : (
            <Button kind="outline" label={t('permissions.openSettings')} onPress={() => openSystemSettings()} />
          )}
          <PlatformCards />
        </Body>
      ) : (
        <LoadingView />
      )}
      {inSetup ? (
        <Footer>
          <Button kind={smsOnly ? 'outline' : 'primary'} label={t('setup.finish')} onPress={() => finishSetup()} />
        </Footer>
      ) : (
        <HomeBarSpace />
      )}
    </Screen>
  );
}
