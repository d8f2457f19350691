import { z } from 'zod';

import { inTurn } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { i18n } from '@/lib/i18n';
import { attempt } from '@/lib/log';
import { installStorage } from '@/lib/storage';
import { notifications } from '@/services/notifications';
import { type Notice } from '@/services/notifications/types';

import { type AlarmView, alarmViews } from './alarm-view';
import { offerKey } from './ledger';
import { useLedgerStore } from './store';

interface TrayEntry {
  notice: Notice;
  /** Set for an offer: when its window ends. */
  ringsUntil?: number;
}

/** The ids of our notifications in the system's tray. Stored, so that a restart neither rings twice nor leaves one. */
const savedIds = installStorage.slot('shown-notifications', z.string().array());
const shownIds = new Set(savedIds.read());

function alertFor(view: AlarmView): TrayEntry | [] {
  const { task, distanceM, expiresAt } = view.call;
  const id = offerKey(view.call);
  if (view.kind === 'incoming') {
    const body = i18n.t(`device:alarm.body.${task}`, { distanceM });
    return { notice: { id, title: i18n.t('device:alarm.title'), body }, ringsUntil: Date.parse(expiresAt) };
  }
  if (view.kind === 'active' && view.delivery !== 'failed') return [];

  // The volunteer is likely to be in their maps app, so an ending needs a notification too.
  const ending = view.kind === 'active' ? 'not_delivered' : view.reason;
  const news = view.kind === 'ended' && ending === 'filled' && view.canStillGo ? 'nearer' : ending;
  return {
    notice: { id: `${id}:${ending}`, title: i18n.t('device:ended.title'), body: i18n.t(`device:ended.${news}`) },
  };
}

async function show({ notice, ringsUntil }: TrayEntry): Promise<void> {
  if (ringsUntil === undefined) await notifications.announce(notice);
  else await notifications.ring(notice, ringsUntil - serverNow());
  shownIds.add(notice.id);
}

async function remove(id: string): Promise<void> {
  await notifications.remove(id);
  shownIds.delete(id);
}

/** Makes the notifications match the calls, each shown once. Resolves to whether all of them could be shown. */
export const syncAlerts = inTurn(async (): Promise<boolean> => {
  const alerts = alarmViews(useLedgerStore.getState().ledger).flatMap(alertFor);
  const outdated = [...shownIds].filter((id) => !alerts.some(({ notice }) => notice.id === id));
  const unshown = alerts.filter(({ notice }) => !shownIds.has(notice.id));

  for (const id of outdated) await attempt('remove a notification', () => remove(id));
  for (const alert of unshown) await attempt('show a notification', () => show(alert));
  if (outdated.length + unshown.length > 0) savedIds.write([...shownIds]);
  return unshown.every(({ notice }) => shownIds.has(notice.id));
});
