import { distanceM, type Position } from './distance';
import { type IneligibleReason, type Standing, whyIneligible } from './eligibility';
import { type Fix, isFresh } from './fix';
import { type Instant, type Moment } from './time';

export const ALARM_RADIUS_M = 2000;

export interface Candidate extends Standing {
  readonly id: string;
  readonly fix: Fix | null;
  readonly addresses: readonly Position[];
  /** Has a registered device that may show notifications. */
  readonly pushable: boolean;
}

export type LocatedBy = 'fix' | 'address';

export interface Selected {
  readonly volunteerId: string;
  readonly position: Position;
  readonly locatedBy: LocatedBy;
  readonly distanceM: number;
  readonly channel: 'push' | 'sms';
}

export type LeftOut = Partial<Record<IneligibleReason, number>>;

export interface Selection {
  /** Nearest first. */
  readonly selected: Selected[];
  /** Those in range who are not eligible, counted by reason. */
  readonly leftOut: LeftOut;
}

/** Where we take a volunteer to be: at their fresh fix, however far that is, else at their nearest address. */
export function whereabouts({ fix, addresses }: Candidate, victim: Position, now: Instant): Position | undefined {
  if (fix !== null && isFresh(fix, now)) return fix;
  let nearest: Position | undefined;
  for (const address of addresses) {
    if (!nearest || distanceM(address, victim) < distanceM(nearest, victim)) nearest = address;
  }
  return nearest;
}

/** Ties go by id, so that every node puts the same volunteers in the same order. */
export function nearestFirst<Located extends Pick<Selected, 'distanceM' | 'volunteerId'>>(
  a: Located,
  b: Located
): number {
  return a.distanceM - b.distanceM || (a.volunteerId < b.volunteerId ? -1 : 1);
}

/** Decides who is alerted. `candidates` holds each volunteer once, and may hold any who are out of range. */
export function selectVolunteers(candidates: Iterable<Candidate>, victim: Position, moment: Moment): Selection {
  const selected: Selected[] = [];
  const leftOut: LeftOut = {};

  for (const candidate of candidates) {
    const position = whereabouts(candidate, victim, moment.now);
    if (!position) continue;
    const distance = distanceM(position, victim);
    if (distance > ALARM_RADIUS_M) continue;

    const reason = whyIneligible(candidate, moment);
    if (reason) {
      leftOut[reason] = (leftOut[reason] ?? 0) + 1;
      continue;
    }

    const locatedBy = position === candidate.fix ? 'fix' : 'address';
    const channel = locatedBy === 'fix' && candidate.pushable ? 'push' : 'sms';
    selected.push({ volunteerId: candidate.id, position, locatedBy, distanceM: distance, channel });
  }

  return { selected: selected.sort(nearestFirst), leftOut };
}
