import { type Instant } from '@cpr-alert/core';

/** The server's only source of time. It follows real time until a test stops it. */
export class Clock {
  #stoppedAt: Instant | null = null;

  now(): Instant {
    return this.#stoppedAt ?? Date.now();
  }

  stopAt(instant: Instant): void {
    this.#stoppedAt = instant;
  }
}
