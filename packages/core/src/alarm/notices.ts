import { type Instant, MINUTE_MS } from '../time';
import { type Alarm, type Channel, isPending, type Recipient, type RecipientResponse, windowEnd } from './model';

const STAND_DOWN_LIFETIME_MS = 10 * MINUTE_MS;

export const NOTICE_KINDS = ['alarm', 'cancel', 'close'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Something that one recipient has to be told, on one channel. */
export interface Notice {
  readonly recipient: Recipient;
  readonly kind: NoticeKind;
  readonly channel: Channel;
  readonly expiresAt: Instant;
}

function standDown(recipient: Recipient, kind: NoticeKind, now: Instant): Notice[] {
  const expiresAt = now + STAND_DOWN_LIFETIME_MS;
  const notices: Notice[] = [];
  if (recipient.pushed) notices.push({ recipient, kind, channel: 'push', expiresAt });
  if (recipient.texted) notices.push({ recipient, kind, channel: 'sms', expiresAt });
  return notices;
}

/**
 * The messages that a change calls for, nearest recipient first.
 * They follow from the difference alone, so no transition can forget one.
 */
export function noticesBetween(before: Alarm | null, after: Alarm, now: Instant): Notice[] {
  const earlier = new Map(before?.recipients.map((recipient) => [recipient.volunteerId, recipient]));
  const justClosed = after.state === 'closed' && before?.state !== 'closed';

  return after.recipients.flatMap((recipient): Notice[] => {
    const was = earlier.get(recipient.volunteerId);
    if (isPending(recipient) && (was?.round !== recipient.round || was.channel !== recipient.channel)) {
      return [{ recipient, kind: 'alarm', channel: recipient.channel, expiresAt: windowEnd(recipient) }];
    }
    if (recipient.response === 'cancelled_by_system' && was?.response === 'none') {
      return standDown(recipient, 'cancel', now);
    }
    return justClosed && recipient.response === 'accepted' ? standDown(recipient, 'close', now) : [];
  });
}

const TRUE_WHILE: Record<NoticeKind, RecipientResponse> = {
  alarm: 'none',
  cancel: 'cancelled_by_system',
  close: 'accepted',
};

/** Whether a message that has been waiting may still go out. */
export function isStillTrue(
  message: { kind: NoticeKind; round: number; expiresAt: Instant },
  recipient: Pick<Recipient, 'round' | 'response'>,
  now: Instant
): boolean {
  return (
    now < message.expiresAt && message.round === recipient.round && recipient.response === TRUE_WHILE[message.kind]
  );
}
