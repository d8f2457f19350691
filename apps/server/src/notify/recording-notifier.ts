import { type Channel } from '@cpr-alert/core';

import { type Message, type Notifier, type Push } from './notifier';

export interface RecordedMessage extends Message {
  readonly seq: number;
  readonly channel: Channel;
}

/** Notes what is handed to another Notifier, for the test routes. */
export class RecordingNotifier implements Notifier {
  readonly messages: RecordedMessage[] = [];

  constructor(private readonly inner: Notifier) {}

  sendPush(push: Push, signal: AbortSignal): Promise<void> {
    this.#record('push', push);
    return this.inner.sendPush(push, signal);
  }

  sendSms(message: Message, signal: AbortSignal): Promise<void> {
    this.#record('sms', message);
    return this.inner.sendSms(message, signal);
  }

  placeCall(message: Message, signal: AbortSignal): Promise<void> {
    this.#record('voice', message);
    return this.inner.placeCall(message, signal);
  }

  #record(channel: Channel, { phone, kind, alarmId, text }: Message): void {
    this.messages.push({ seq: this.messages.length + 1, channel, phone, kind, alarmId, text });
  }
}
