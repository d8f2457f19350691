import { type Alarm, mayAcceptAsNearer, type Notice } from '@cpr-alert/core';

import { type Write } from '@/db/store';
import { type NewMessage } from '@/outbox/enqueue';
import { type Services } from '@/services';

import { answerToken, answerUrl } from './answer-link';
import { NEARER_MAY_GO, spokenDistance, whyNotNeeded } from './wording';

const VOICE_TEXT = 'This is CPR Alert. Someone near you is in cardiac arrest. Open the text message or the app now.';

/** No text holds the victim's address or position. */
function textOf(services: Services, { moment }: Write, alarm: Alarm, { recipient, kind, channel }: Notice): string {
  if (channel === 'voice') return VOICE_TEXT;
  const withLink = (text: string): string => {
    if (channel === 'push') return text;
    const token = answerToken(services.sign, { alarmId: alarm.id, volunteerId: recipient.volunteerId });
    return `${text} ${answerUrl(services.publicUrl(), token)}`;
  };

  if (kind === 'alarm') {
    const from = recipient.locatedBy === 'fix' ? 'you' : 'your address';
    return withLink(`CPR ALARM: cardiac arrest ${spokenDistance(recipient.distanceM)} from ${from}. Can you go?`);
  }
  if (mayAcceptAsNearer(alarm, recipient, moment.now)) return withLink(`CPR Alert: ${NEARER_MAY_GO}`);
  return `CPR Alert: you are no longer needed. ${whyNotNeeded(alarm.closeReason, recipient.cancelReason)}`;
}

/** Someone on their way who has since signed out or turned notifications off must still hear of the closing. */
function withSmsIfUnreachable({ roster }: Write, notice: Notice): Notice[] {
  const { kind, recipient } = notice;
  const isUnreachable = kind === 'close' && !recipient.texted && !roster.get(recipient.volunteerId)?.pushable;
  return isUnreachable ? [notice, { ...notice, channel: 'sms' }] : [notice];
}

export function composeMessages(
  services: Services,
  write: Write,
  alarm: Alarm,
  notices: readonly Notice[]
): NewMessage[] {
  return notices
    .flatMap((notice) => withSmsIfUnreachable(write, notice))
    .map((notice) => ({
      alarmId: alarm.id,
      volunteerId: notice.recipient.volunteerId,
      round: notice.recipient.round,
      kind: notice.kind,
      channel: notice.channel,
      expiresAt: notice.expiresAt,
      text: textOf(services, write, alarm, notice),
    }));
}
