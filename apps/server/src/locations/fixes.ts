import { setImmediate as yieldToOthers } from 'node:timers/promises';

import { admitFix, type Fix, type Instant, type LocationReply, MINUTE_MS, type ReportedFix } from '@cpr-alert/core';

import { liveSessions, type Session } from '@/auth/sessions';
import { chunks } from '@/db/chunks';
import { type Write } from '@/db/store';
import { type RosterEntry } from '@/roster/facts';
import { eraseFixes, stampFixes } from '@/roster/stamps';
import { type Services } from '@/services';

/** Past freshness, because a fix also gives a volunteer without addresses their region. */
const FIX_KEPT_MS = 30 * MINUTE_MS;
const SCANNED_BETWEEN_YIELDS = 10_000;

export interface LocationPost {
  readonly session: Session;
  readonly fix: ReportedFix;
}

/** One reply per post, or null where its session ended while it waited. */
export async function storeFixes(write: Write, posts: readonly LocationPost[]): Promise<(LocationReply | null)[]> {
  const live = await liveSessions(
    write.db,
    posts.map(({ session }) => session)
  );
  const admitted = new Map<string, Fix>();

  const replies = posts.map(({ session: { tokenHash, volunteerId }, fix }): LocationReply | null => {
    const entry = write.roster.get(volunteerId);
    if (!entry || !live.has(tokenHash)) return null;
    const outcome = admitFix(fix, admitted.get(volunteerId) ?? entry.fix, entry, write.moment);
    if (typeof outcome === 'string') return { stored: false, reason: outcome };
    admitted.set(volunteerId, outcome);
    return { stored: true };
  });

  await stampFixes(write, admitted);
  return replies;
}

function holdsOldFix(entry: RosterEntry | undefined, now: Instant): boolean {
  return Boolean(entry?.fix && now - entry.fix.at >= FIX_KEPT_MS);
}

/** Works in small steps, so that an alarm never waits behind it. */
export async function eraseOldFixes({ roster, store, clock }: Services): Promise<void> {
  const now = clock.now();
  const holders: string[] = [];
  let scanned = 0;
  for (const entry of roster.entries()) {
    if (holdsOldFix(entry, now)) holders.push(entry.id);
    if (++scanned % SCANNED_BETWEEN_YIELDS === 0) await yieldToOthers();
  }

  for (const chunk of chunks(holders)) {
    await store.write((write) =>
      eraseFixes(
        write,
        chunk.filter((id) => holdsOldFix(roster.get(id), write.moment.now))
      )
    );
    await yieldToOthers();
  }
}
