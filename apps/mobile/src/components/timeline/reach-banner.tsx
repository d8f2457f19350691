import { SECOND_MS } from '@cpr-alert/core';
import { type Href, router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/common/banner';
import { BellOff, LocateFixed, MessageSquare, Pause } from '@/components/ui/icons';
import { useNow } from '@/hooks/use-now';
import { formatAge, formatCalendarDate } from '@/lib/format';
import { useAvailabilityStore } from '@/stores/availability/store';
import { usePermissionsStore } from '@/stores/permissions/store';
import { type Reach, useReachabilityStore } from '@/stores/reachability/store';

function link(label: string, href: Href): BannerProps['action'] {
  return { label, onPress: () => router.push(href) };
}

function SmsBanner({ title, detail }: Pick<BannerProps, 'title' | 'detail'>): ReactNode {
  const { t } = useTranslation();
  const action = link(t('reach.checkPermissions'), '/more/permissions');
  return <Banner tone="warning" icon={MessageSquare} title={title} detail={detail} action={action} />;
}

function PresentReach({ reach }: { reach: Reach }): ReactNode {
  const { t } = useTranslation();
  const pausedUntil = useAvailabilityStore((state) => state.data?.pausedUntil);
  const now = useNow(15 * SECOND_MS);
  const toAvailability = link(t('reach.changeAvailability'), '/more/availability');

  if (reach.by === 'position') {
    const title = t('reach.position', { age: formatAge(now - reach.fixAt) });
    if (reach.channel === 'push') return <Banner tone="success" icon={LocateFixed} title={title} />;
    return <SmsBanner title={t('permissions.smsOnly')} detail={t('reach.noNotifications')} />;
  }
  if (reach.by === 'address') {
    const title = t(reach.why === 'no_recent_fix' ? 'reach.address' : 'permissions.smsOnly');
    return <SmsBanner title={title} detail={t(`reach.problems.${reach.why}`)} />;
  }
  switch (reach.why) {
    case 'certificate_expired':
      return (
        <Banner
          tone="error"
          title={t('reach.expired')}
          detail={t('reach.expiredDetail')}
          action={link(t('reach.updateCertificate'), '/more/profile')}
        />
      );
    case 'no_address':
      return (
        <Banner
          tone="error"
          icon={BellOff}
          title={t('reach.nowhere')}
          detail={t('reach.nowhereDetail')}
          action={link(t('reach.addAddress'), '/more/addresses')}
        />
      );
    case 'paused':
      return (
        <Banner
          tone="warning"
          icon={Pause}
          title={t('reach.paused', { date: pausedUntil && formatCalendarDate(pausedUntil) })}
          action={toAvailability}
        />
      );
    case 'off_duty':
      return <Banner tone="warning" icon={BellOff} title={t('reach.offDuty')} action={toAvailability} />;
    case 'not_registered':
      return null;
  }
}

/** How an alarm would reach the volunteer right now, and the way to mend it where it would not. */
export function ReachBanner(): ReactNode {
  const { t } = useTranslation();
  const reach = useReachabilityStore((state) => state.reach);
  const smsOnly = usePermissionsStore((state) => state.smsOnly);
  if (!reach) return null;
  // The next block may begin with the app closed, so a missing permission cannot wait until then.
  return (
    <>
      <PresentReach reach={reach} />
      {reach.by === 'nothing' && smsOnly ? (
        <SmsBanner title={t('permissions.smsOnly')} detail={t('reach.missingPermission')} />
      ) : null}
    </>
  );
}
