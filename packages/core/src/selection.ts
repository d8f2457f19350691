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

export interface Selected extends Whereabouts {
  readonly volunteerId: string;
  readonly channel: 'push' | 'sms';
}

export type LeftOut = Partial<Record<IneligibleReason, number>>;

export interface Selection {
  /** Nearest first. */
  readonly selected: Selected[];
  /** Those in range who are not eligible, counted by reason. */
  readonly leftOut: LeftOut;
}

export interface Whereabouts {
  readonly position: Position;
  readonly locatedBy: LocatedBy;
  readonly distanceM: number;
}

/** Where we take a volunteer to be: at their fresh fix, however far that is, else at their nearest address. */
export function whereabouts(candidate: Candidate, victim: Position, now: Instant): Whereabouts | undefined {
  const { fix } = candidate;
  if (fix !== null && isFresh(fix, now)) return { position: fix, locatedBy: 'fix', distanceM: distanceM(fix, victim) };

  let nearest: Whereabouts | undefined;
  for (const position of candidate.addresses) {
    const metres = distanceM(position, victim);
    if (!nearest || metres < nearest.distanceM) nearest = { position, locatedBy: 'address', distanceM: metres };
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

/** Sorting bare numbers first leaves the comparator, which is many times slower, an almost sorted list. */
function sortNearestFirst(selected: readonly Selected[]): Selected[] {
  const { length } = selected;
  const keys = new Float64Array(length);
  selected.forEach(({ distanceM: metres }, index) => (keys[index] = Math.floor(metres * 1000) * length + index));
  keys.sort();
  return selected.map((_, rank) => selected[(keys[rank] as number) % length] as Selected).sort(nearestFirst);
}

/** Decides who is alerted. `candidates` holds each volunteer once, and may hold any who are out of range. */
export function selectVolunteers(candidates: Iterable<Candidate>, victim: Position, moment: Moment): Selection {
  const selected: Selected[] = [];
  const leftOut: LeftOut = {};

  for (const candidate of candidates) {
    const found = whereabouts(candidate, victim, moment.now);
    if (!found || found.distanceM > ALARM_RADIUS_M) continue;

    const reason = whyIneligible(candidate, moment);
    if (reason) {
      leftOut[reason] = (leftOut[reason] ?? 0) + 1;
      continue;
    }

    const { position, locatedBy } = found;
    const channel = locatedBy === 'fix' && candidate.pushable ? 'push' : 'sms';
    selected.push({ volunteerId: candidate.id, position, locatedBy, distanceM: found.distanceM, channel });
  }

  return { selected: sortNearestFirst(selected), leftOut };
}
