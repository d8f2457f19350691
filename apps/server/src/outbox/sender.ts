import { type Instant } from '@cpr-alert/core';

import { type Notifier, SEND_TIMEOUT_MS } from '@/notify/notifier';
import { toPushMessage } from '@/push/inbox';
import { type Services } from '@/services';

import { claimDue, type Claimed, hasDueMessages, removeMessages, retryLater } from './claims';

interface Send {
  readonly giveUpAt: Instant;
  readonly controller: AbortController;
  outcome: 'sending' | 'sent' | 'failed';
}

async function handOver(notifier: Notifier, claimed: Claimed, signal: AbortSignal): Promise<void> {
  const { phone, kind, alarmId, text, channel, platform, pushToken } = claimed;
  const message = { phone, kind, alarmId, text };
  if (channel === 'sms') await notifier.sendSms(message, signal);
  else if (channel === 'voice') await notifier.placeCall(message, signal);
  else if (platform && pushToken) {
    await notifier.sendPush({ ...message, platform, pushToken, payload: toPushMessage(claimed) }, signal);
  }
}

/** Hands the outbox to the Notifier, at least once. It never waits for a send, so a slow one delays nobody else. */
export class Sender {
  readonly #sends = new Map<number, Send>();

  constructor(
    private readonly services: Services,
    private readonly onOutcome: () => void
  ) {}

  /** Records the sends that have ended and starts the next ones. Says whether there was anything to do. */
  async step(): Promise<boolean> {
    const { db, store, clock } = this.services;
    this.#giveUpOnSlowSends(clock.now());
    if (this.#idsOf('sent').length + this.#idsOf('failed').length === 0 && !(await hasDueMessages(db, clock.now()))) {
      return false;
    }
    const [sent, failed] = [this.#idsOf('sent'), this.#idsOf('failed')];
    const claimed = await store.write(
      async (write) => {
        await removeMessages(write, sent);
        await retryLater(write, failed);
        return claimDue(write);
      },
      { urgent: true }
    );

    for (const id of [...sent, ...failed]) this.#sends.delete(id);
    for (const message of claimed) this.#start(message);
    return true;
  }

  nextTimeout(): Instant {
    return [...this.#sends.values()].reduce((earliest, { giveUpAt }) => Math.min(earliest, giveUpAt), Infinity);
  }

  /** Whatever is still on its way is sent again when its lease ends. */
  async stop(): Promise<void> {
    const sent = this.#idsOf('sent');
    for (const { controller, outcome } of this.#sends.values()) if (outcome === 'sending') controller.abort();
    if (sent.length > 0) await this.services.store.write((write) => removeMessages(write, sent));
  }

  #idsOf(outcome: Send['outcome']): number[] {
    return [...this.#sends].filter(([, send]) => send.outcome === outcome).map(([id]) => id);
  }

  #giveUpOnSlowSends(now: Instant): void {
    for (const [id, send] of this.#sends) {
      if (send.outcome !== 'sending' || now < send.giveUpAt) continue;
      send.outcome = 'failed';
      send.controller.abort();
      this.services.log.warn({ messageId: id }, 'A send timed out and will be retried');
    }
  }

  #start(message: Claimed): void {
    const { notifier, clock, log } = this.services;
    const send: Send = {
      giveUpAt: clock.now() + SEND_TIMEOUT_MS,
      controller: new AbortController(),
      outcome: 'sending',
    };
    this.#sends.set(message.id, send);

    void handOver(notifier, message, send.controller.signal)
      .then(
        () => (send.outcome = 'sent'),
        (error: unknown) => {
          send.outcome = 'failed';
          log.warn(
            { err: error, messageId: message.id, channel: message.channel },
            'A send failed and will be retried'
          );
        }
      )
      .then(this.onOutcome);
  }
}
