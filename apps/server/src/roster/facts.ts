import { type CalendarDate, type Candidate, type FixHolder, type WeekSchedule } from '@cpr-alert/core';

import { type Flag, toFlag } from '@/db/schema';

export type RosterEntry = Candidate & FixHolder;

/** What selection knows of a volunteer, apart from the fix, which changes far more often. */
export type Facts = Omit<RosterEntry, 'id' | 'fix'>;

/** A stored format. It is a tuple because a starting node parses one for every volunteer. */
type StoredFacts = [
  certifiedThrough: CalendarDate | null,
  pausedUntil: CalendarDate | null,
  availableNow: Flag,
  busy: Flag,
  pushable: Flag,
  sharesLocation: Flag,
  schedule: WeekSchedule,
  addresses: [lat: number, lng: number][],
];

export function encodeFacts(facts: Facts): string {
  const stored: StoredFacts = [
    facts.certifiedThrough,
    facts.pausedUntil,
    toFlag(facts.availableNow),
    toFlag(facts.busy),
    toFlag(facts.pushable),
    toFlag(facts.sharesLocation),
    facts.schedule,
    facts.addresses.map(({ lat, lng }) => [lat, lng]),
  ];
  return JSON.stringify(stored);
}

export function decodeFacts(facts: string): Facts {
  const [certifiedThrough, pausedUntil, availableNow, busy, pushable, sharesLocation, schedule, addresses] = JSON.parse(
    facts
  ) as StoredFacts;
  return {
    certifiedThrough,
    pausedUntil,
    availableNow: availableNow === 1,
    busy: busy === 1,
    pushable: pushable === 1,
    sharesLocation: sharesLocation === 1,
    schedule,
    addresses: addresses.map(([lat, lng]) => ({ lat, lng })),
  };
}
