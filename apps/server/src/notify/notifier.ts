import { type DeviceInput, type NoticeKind, type PushMessage } from '@cpr-alert/core';

export interface Message {
  /** E.164. */
  readonly phone: string;
  readonly kind: NoticeKind | 'code';
  readonly alarmId?: string;
  readonly text: string;
}

export interface Push extends Message, Pick<DeviceInput, 'platform' | 'pushToken'> {
  /** What the app needs to fetch the call. It says nothing of the victim. */
  readonly payload: PushMessage;
}

/** A send that takes longer is aborted and counts as failed. */
export const SEND_TIMEOUT_MS = 8000;

/**
 * The way out to the phone network. Resolve once the provider has taken the message; reject to have it retried.
 * Calls overlap, and after a crash a message may be handed over twice.
 */
export interface Notifier {
  sendPush(push: Push, signal: AbortSignal): Promise<void>;
  sendSms(message: Message, signal: AbortSignal): Promise<void>;
  placeCall(message: Message, signal: AbortSignal): Promise<void>;
}
