import { type Alarm, mayAcceptAsNearer, type Notice, windowEnd } from '@cpr-alert/core';

import { type Write } from '@/db/store';
import { type NewMessage } from '@/outbox/enqueue';

/** Someone on their way who has since signed out or turned notifications off must still hear of the closing. */
function withSmsIfUnreachable({ roster }: Write, notice: Notice): Notice[] {
  const { kind, recipient } = notice;
  const isUnreachable = kind === 'close' && !recipient.texted && !roster.get(recipient.volunteerId)?.pushable;
  return isUnreachable ? [notice, { ...notice, channel: 'sms' }] : [notice];
}

export function composeMessages(write: Write, alarm: Alarm, notices: readonly Notice[]): NewMessage[] {
  return notices
    .flatMap((notice) => withSmsIfUnreachable(write, notice))
    .map((notice) => ({
      alarmId: alarm.id,
      volunteerId: notice.recipient.volunteerId,
      round: notice.recipient.round,
      kind: notice.kind,
      channel: notice.channel,
      expiresAt: notice.expiresAt,
      mayGoUntil: mayAcceptAsNearer(alarm, notice.recipient, write.moment.now) ? windowEnd(notice.recipient) : 0,
    }));
}
