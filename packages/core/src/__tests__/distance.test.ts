import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceM, travel } from '../distance';

test.each([
  ['one degree of latitude', { lat: 52, lng: 4 }, { lat: 53, lng: 4 }, 111_195.08],
  ['across the 180th meridian', { lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }, 1111.95],
  ['over the pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }, 2223.9],
  ['to the other side of the earth', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114.44],
])('measures %s', (_, from, to, metres) => {
  expect(distanceM(from, to)).toBeCloseTo(metres, 0);
});

test('travelling a distance ends that far away, anywhere on earth', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const from = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
  fc.assert(
    fc.property(from, between(0, 5000), between(0, 360), (start, metres, bearing) => {
      expect(distanceM(start, travel(start, metres, bearing))).toBeCloseTo(metres, 4);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
