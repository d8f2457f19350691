import { expect, test } from 'vitest';

import { distanceM, type Position, travel } from '../distance';
import { type Selected } from '../selection';
import { offerAeds, type TaskNeeds } from '../tasks';

const victim = { lat: 52, lng: 5 };
const north = (metres: number) => travel(victim, metres, 0);
const south = (metres: number) => travel(victim, metres, 180);

function offers(volunteers: Record<string, Position>, aeds: Record<string, Position>, needs: Partial<TaskNeeds> = {}) {
  const round = Object.entries(volunteers).map(([volunteerId, position]): Selected => {
    return { volunteerId, position, distanceM: distanceM(position, victim), locatedBy: 'fix', channel: 'push' };
  });
  const sites = Object.entries(aeds).map(([id, position]) => ({ id, ...position }));
  const offered = offerAeds(round, sites, { victim, requiredCpr: 1, aedsStillNeeded: 1, cprAccepted: false, ...needs });
  return Object.fromEntries([...offered].map(([volunteerId, aed]) => [volunteerId, aed.id]));
}

test('everyone beyond the nearest is offered an AED within 500 m', () => {
  const volunteers = { nearest: north(600), near: north(900), edge: north(1199), beyond: north(1201) };
  expect(offers(volunteers, { hall: north(700) })).toEqual({ near: 'hall', edge: 'hall' });
});

test('an AED that is farther from them than the victim is no option', () => {
  expect(offers({ nearest: south(10), other: north(200) }, { hall: north(450) })).toEqual({});
});

test('the shortest whole path wins, not the nearest AED', () => {
  expect(offers({ nearest: south(10), other: north(1000) }, { behind: north(1050), onTheWay: north(600) })).toEqual({
    other: 'onTheWay',
  });
});

test('when nobody farther out can, the nearest with the shortest path fetches it', () => {
  const volunteers = { first: south(100), second: north(800), third: north(900) };
  expect(offers(volunteers, { hall: north(700) }, { requiredCpr: 3 })).toEqual({ second: 'hall' });
  expect(offers(volunteers, { hall: north(700) }, { requiredCpr: 3, aedsStillNeeded: 2 })).toEqual({
    second: 'hall',
    third: 'hall',
  });
});

test('the very nearest detours at most 100 m until someone has accepted CPR', () => {
  const alone = { nearest: north(400) };
  expect(offers(alone, { hall: north(449) })).toEqual({ nearest: 'hall' });
  expect(offers(alone, { hall: north(451) })).toEqual({});
  expect(offers(alone, { hall: north(451) }, { cprAccepted: true })).toEqual({ nearest: 'hall' });
});

test('nobody is sent for an AED that is not needed', () => {
  expect(offers({ nearest: north(100), other: north(900) }, { hall: north(700) }, { aedsStillNeeded: 0 })).toEqual({});
});
