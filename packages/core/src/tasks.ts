import { distanceM, METRES_PER_DEGREE_NORTH, type Position } from './distance';
import { type Selected } from './selection';

export const AED_REACH_M = 500;
const NEAREST_MAY_DETOUR_M = 100;

export const TASKS = ['cpr', 'aed'] as const;
export type Task = (typeof TASKS)[number];

export interface AedSite extends Position {
  readonly id: string;
}

export interface TaskNeeds {
  readonly victim: Position;
  readonly requiredCpr: number;
  readonly aedsStillNeeded: number;
  readonly cprAccepted: boolean;
}

interface AedOption<Aed> {
  readonly volunteer: Selected;
  readonly aed: Aed;
  /** Volunteer to AED to victim. */
  readonly pathM: number;
}

/** An AED's leg to the victim is the same for everyone, so it is measured once. */
interface LastLeg<Aed> extends Position {
  readonly aed: Aed;
  readonly toVictimM: number;
}

function bestOption<Aed extends AedSite>(volunteer: Selected, lastLegs: readonly LastLeg<Aed>[]): AedOption<Aed>[] {
  let best: AedOption<Aed> | undefined;
  for (const leg of lastLegs) {
    const { aed, toVictimM } = leg;
    // Each of these is a bound that needs no trigonometry, and together they spare most of it.
    const northM = Math.abs(leg.lat - volunteer.position.lat) * METRES_PER_DEGREE_NORTH;
    const leastM = Math.max(northM, Math.abs(toVictimM - volunteer.distanceM)) - 1;
    if (leastM > AED_REACH_M || (best && leastM + toVictimM > best.pathM)) continue;
    const toAedM = distanceM(volunteer.position, leg);
    if (toAedM > AED_REACH_M || toAedM >= volunteer.distanceM) continue;
    if (!best || toAedM + toVictimM < best.pathM) best = { volunteer, aed, pathM: toAedM + toVictimM };
  }
  return best ? [best] : [];
}

/** Who in a round is asked to fetch which AED, by volunteer id. Everyone else is offered CPR. `round` is nearest first. */
export function offerAeds<Aed extends AedSite>(
  round: readonly Selected[],
  openAeds: readonly Aed[],
  { victim, requiredCpr, aedsStillNeeded, cprAccepted }: TaskNeeds
): Map<string, Aed> {
  if (aedsStillNeeded <= 0) return new Map();
  const lastLegs = openAeds.map((aed): LastLeg<Aed> => ({
    lat: aed.lat,
    lng: aed.lng,
    aed,
    toVictimM: distanceM(aed, victim),
  }));
  const optionsOf = (volunteers: readonly Selected[]): AedOption<Aed>[] =>
    volunteers.flatMap((volunteer) => bestOption(volunteer, lastLegs));
  const delaysFirstCpr = ({ volunteer, pathM }: AedOption<Aed>): boolean =>
    !cprAccepted && volunteer === round[0] && pathM - volunteer.distanceM > NEAREST_MAY_DETOUR_M;

  const fartherOut = optionsOf(round.slice(requiredCpr));
  const amongNearest = optionsOf(round.slice(0, requiredCpr))
    .filter((option) => !delaysFirstCpr(option))
    .sort((a, b) => a.pathM - b.pathM)
    .slice(0, Math.max(0, aedsStillNeeded - fartherOut.length));

  return new Map([...amongNearest, ...fartherOut].map(({ volunteer, aed }) => [volunteer.volunteerId, aed]));
}
