import { type Instant } from '@cpr-alert/core';
import { v7 as timeOrderedUuid } from 'uuid';

/** Alarm ids sort by age, so a volunteer's calls come off one index in order. The revision breaks a tie. */
export function newAlarmId(createdAt: Instant, revision: number): string {
  return timeOrderedUuid({ msecs: createdAt, seq: revision % 2 ** 32 });
}

/** Sorts after the ids of all alarms raised up to this instant, and before the rest. */
export function lastAlarmIdAt(instant: Instant): string {
  return timeOrderedUuid({ msecs: instant, seq: 2 ** 32 - 1 });
}
