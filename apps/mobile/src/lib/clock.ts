import { type Instant, SECOND_MS } from '@cpr-alert/core';
import { z } from 'zod';

import { createSignal } from './signal';
import { installStorage } from './storage';

/** Smaller corrections are the network's delay, not a wrong clock. */
const JUMP_MS = 30 * SECOND_MS;

const savedLead = installStorage.slot('server-clock-lead', z.number());
let serverLeadMs = savedLead.read() ?? 0;

export const clockJumped = createSignal();

/** What the server's clock showed when the phone's showed `phoneTime`. */
export function toServerTime(phoneTime: Instant): Instant {
  return Math.round(phoneTime + serverLeadMs);
}

/** Deadlines and availability go by the server's clock, as a phone's may be set to anything. */
export function serverNow(): Instant {
  return toServerTime(Date.now());
}

/** A reply that outlasted its request's timeout lay waiting while the app was suspended, and tells an old time. */
export function learnServerTime(serverTime: string, request: { askedAt: Instant; timeout: number }): void {
  if (Date.now() - request.askedAt > request.timeout) return;
  const correction = Date.parse(serverTime) - serverNow();
  serverLeadMs += correction;
  if (Math.abs(correction) > SECOND_MS) savedLead.write(serverLeadMs);
  if (Math.abs(correction) > JUMP_MS) clockJumped.emit();
}
