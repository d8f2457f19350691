import { type Position } from '../distance';
import { type LeftOut, type LocatedBy } from '../selection';
import { type Task } from '../tasks';
import { type Instant, MINUTE_MS, SECOND_MS } from '../time';

export const RESPONSE_WINDOW_MS = 120 * SECOND_MS;
export const LATE_ACCEPT_MS = 120 * SECOND_MS;
export const PUSH_TO_SMS_MS = 20 * SECOND_MS;
export const SMS_TO_CALL_MS = 60 * SECOND_MS;
export const ALARM_LIFETIME_MS = 45 * MINUTE_MS;

export const ALARM_STATES = ['open', 'filled', 'closed'] as const;
export const CHANNELS = ['push', 'sms', 'voice'] as const;
export const RESPONSES = ['none', 'accepted', 'declined', 'expired', 'cancelled_by_system', 'withdrawn'] as const;
export const CANCEL_REASONS = ['filled', 'closed', 'accepted_other_alarm'] as const;
export const END_REASONS = ['ambulance_on_scene', 'false_alarm', 'unsafe_scene', 'location_corrected'] as const;
export const CLOSE_REASONS = [...END_REASONS, 'timed_out'] as const;

export type AlarmState = (typeof ALARM_STATES)[number];
export type Channel = (typeof CHANNELS)[number];
export type RecipientResponse = (typeof RESPONSES)[number];
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type CloseReason = (typeof CLOSE_REASONS)[number];

export interface Recipient {
  readonly volunteerId: string;
  /** The round of their current offer. */
  readonly round: number;
  readonly locatedBy: LocatedBy;
  readonly distanceM: number;
  readonly task: Task;
  readonly aedId: string | null;
  readonly notifiedAt: Instant;
  /** The last channel used. */
  readonly channel: Channel;
  readonly pushed: boolean;
  readonly texted: boolean;
  /** When the next channel is tried, if they are still silent. */
  readonly followUpAt: Instant | null;
  readonly response: RecipientResponse;
  readonly cancelReason: CancelReason | null;
  readonly respondedAt: Instant | null;
  readonly arrivedAt: Instant | null;
}

/** A value: each transition returns a new alarm and keeps the identity of every recipient it left alone. */
export interface Alarm {
  readonly id: string;
  readonly createdAt: Instant;
  readonly victim: Position;
  readonly requiredCpr: number;
  readonly requiredAed: number;
  readonly state: AlarmState;
  readonly closeReason: CloseReason | null;
  readonly round: number;
  /** As of the latest round. */
  readonly leftOut: LeftOut;
  readonly recipients: readonly Recipient[];
}

export function isPending(recipient: Recipient): boolean {
  return recipient.response === 'none';
}

export function windowEnd(recipient: Pick<Recipient, 'notifiedAt'>): Instant {
  return recipient.notifiedAt + RESPONSE_WINDOW_MS;
}

export function acceptedFor(alarm: Alarm, task: Task): Recipient[] {
  return alarm.recipients.filter((recipient) => recipient.response === 'accepted' && recipient.task === task);
}

export function recipientOf(alarm: Alarm, volunteerId: string): Recipient | undefined {
  return alarm.recipients.find((recipient) => recipient.volunteerId === volunteerId);
}

/** On their way or on scene, which makes them busy. */
export function isEngaged(alarm: Alarm, recipient: Recipient): boolean {
  return recipient.response === 'accepted' && alarm.state !== 'closed';
}

export function maySeeScene(alarm: Alarm, recipient: Recipient): boolean {
  return isPending(recipient) || isEngaged(alarm, recipient);
}

export function updateRecipients(
  alarm: Alarm,
  applies: (recipient: Recipient) => boolean,
  change: Partial<Recipient>
): Alarm {
  const recipients = alarm.recipients.map((recipient) =>
    applies(recipient) ? { ...recipient, ...change } : recipient
  );
  return { ...alarm, recipients };
}
