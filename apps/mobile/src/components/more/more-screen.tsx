import { type Availability, isPaused } from '@cpr-alert/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Body, Screen } from '@/components/common/screen';
import { SettingsGroup, SettingsItem } from '@/components/common/settings-group';
import { CalendarClock, CircleQuestionMark, House, LogOut, ShieldCheck, Trash2, User } from '@/components/ui/icons';
import { formatCalendarDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { totalMinutes } from '@/lib/week-grid';
import { useAddressesStore } from '@/stores/addresses/store';
import { currentMoment, useAvailabilityStore } from '@/stores/availability/store';
import { usePermissionsStore } from '@/stores/permissions/store';
import { useProfileStore } from '@/stores/profile/store';
import { useSessionStore } from '@/stores/session/store';

function summaryOf(availability: Availability): string {
  const { pausedUntil, availableNow, blocks } = availability;
  if (pausedUntil && isPaused(availability, currentMoment()))
    return i18n.t('more.paused', { date: formatCalendarDate(pausedUntil) });
  if (availableNow) return i18n.t('more.anyHour');
  return blocks.length > 0
    ? i18n.t('more.hours', { count: Math.ceil(totalMinutes(blocks) / 60) })
    : i18n.t('more.noHours');
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.data);
  const addresses = useAddressesStore((state) => state.data);
  const availability = useAvailabilityStore((state) => state.data);
  const smsOnly = usePermissionsStore((state) => state.smsOnly);
  const session = useSessionStore();
  const [asked, setAsked] = useState<'signOut' | 'deleteAccount'>();

  return (
    <Screen title={t('more.title')}>
      <Body>
        <SettingsGroup title={t('more.volunteering')}>
          <SettingsItem
            icon={User}
            label={t('profile.title')}
            value={profile ? `${profile.firstName} ${profile.lastName}` : undefined}
            onPress={() => router.push('/more/profile')}
          />
          <SettingsItem
            icon={House}
            label={t('addresses.title')}
            value={addresses ? addresses.map(({ label }) => label).join(', ') || t('more.noAddresses') : undefined}
            onPress={() => router.push('/more/addresses')}
          />
          <SettingsItem
            icon={CalendarClock}
            label={t('availability.title')}
            value={availability ? summaryOf(availability) : undefined}
            onPress={() => router.push('/more/availability')}
          />
          <SettingsItem
            icon={ShieldCheck}
            label={t('permissions.title')}
            value={t(smsOnly ? 'more.permissionsMissing' : 'more.permissions')}
            onPress={() => router.push('/more/permissions')}
          />
          <SettingsItem
            icon={CircleQuestionMark}
            label={t('faq.title')}
            value={t('more.faq')}
            onPress={() => router.push('/more/faq')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('more.account')}>
          <SettingsItem danger icon={LogOut} label={t('more.signOut.label')} onPress={() => setAsked('signOut')} />
          <SettingsItem
            danger
            icon={Trash2}
            label={t('more.deleteAccount.label')}
            onPress={() => setAsked('deleteAccount')}
          />
        </SettingsGroup>
      </Body>
      {asked ? (
        <ConfirmSheet
          title={t(`more.${asked}.title`)}
          detail={t(`more.${asked}.detail`)}
          confirmLabel={t(`more.${asked}.confirm`)}
          keepLabel={t(`more.${asked}.keep`)}
          onConfirm={session[asked]}
          onClose={() => setAsked(undefined)}
        />
      ) : null}
    </Screen>
  );
}
