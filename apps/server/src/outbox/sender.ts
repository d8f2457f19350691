import { type Instant } from '@cpr-alert/core';
import pTimeout from 'p-timeout';

import { SEND_TIMEOUT_MS } from '@/notify/notifier';
import { toPushMessage } from '@/push/inbox';
import { type Services } from '@/services';

import { type Claimed, findDue, lease, removeMessages, retryLater } from './claims';
import { textOf } from './texts';

const STOP_PATIENCE_MS = 3000;

interface Send {
  readonly giveUpAt: Instant;
  readonly controller: AbortController;
  outcome: 'sending' | 'sent' | 'failed';
  ended?: Promise<void>;
}

async function handOver(services: Services, claimed: Claimed, signal: AbortSignal): Promise<void> {
  const { notifier } = services;
  const { phone, kind, alarmId, channel, platform, pushToken } = claimed;
  const message = { phone, kind, alarmId, text: textOf(services, claimed) };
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
    const { toSend, outdatedIds } = await findDue(db, store.moment());
    const [sent, failed] = [this.#idsOf('sent'), this.#idsOf('failed')];
    if ([toSend, outdatedIds, sent, failed].every(({ length }) => length === 0)) return false;

    // The outcomes come first, so that a send of ours whose lease has run out is not started again.
    const claimed = await store.write(async (write) => {
      await removeMessages(write, [...sent, ...outdatedIds]);
      await retryLater(write, failed);
      return lease(write, toSend);
    }, 'dispatch');

    for (const id of [...sent, ...failed]) this.#sends.delete(id);
    for (const message of claimed) this.#start(message);
    return true;
  }

  nextTimeout(): Instant {
    return [...this.#sends.values()].reduce((earliest, { giveUpAt }) => Math.min(earliest, giveUpAt), Infinity);
  }

  /** Lets running sends finish, so that a clean stop repeats none. One that hangs is sent again when its lease ends. */
  async stop(): Promise<void> {
    const running = [...this.#sends.values()].filter(({ outcome }) => outcome === 'sending');
    await pTimeout(Promise.all(running.map(({ ended }) => ended)), { milliseconds: STOP_PATIENCE_MS, message: false });
    const sent = this.#idsOf('sent');
    for (const { controller } of running) controller.abort();
    if (sent.length === 0) return;
    const { store, log } = this.services;
    await store
      .write((write) => removeMessages(write, sent))
      .catch((error: unknown) => log.warn({ err: error }, 'The last sends could not be recorded, and may be repeated'));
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
    const { clock, log } = this.services;
    const send: Send = {
      giveUpAt: clock.now() + SEND_TIMEOUT_MS,
      controller: new AbortController(),
      outcome: 'sending',
    };
    this.#sends.set(message.id, send);

    send.ended = handOver(this.services, message, send.controller.signal)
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
