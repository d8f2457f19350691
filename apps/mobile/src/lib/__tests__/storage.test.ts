import { z } from 'zod';

import { device, resetDevice } from '../../../test/device/state';
import { storedText } from '../../../test/device/storage';

const [FIRST, SECOND, THIRD] = ['the first and longest of the values', 'a second value', 'third'];

function openInNewProcess() {
  device.fileChangesLeft = Infinity;
  jest.resetModules();
  return require('../storage').accountStorage.slot('calls', z.string());
}

const traces = () => ['longest', 'second', 'third'].filter((word) => storedText().includes(word));

beforeEach(resetDevice);
afterEach(() => jest.restoreAllMocks());

describe('a value that must leave no trace', () => {
  it('is gone from the files once it is replaced or removed', () => {
    const slot = openInNewProcess();
    const left = [FIRST, SECOND, THIRD, null].map((value) => (slot.write(value), [slot.read(), traces()]));
    expect(left).toEqual([
      [FIRST, ['longest']],
      [SECOND, ['second']],
      [THIRD, ['third']],
      [null, []],
    ]);
  });

  describe.each([1, 2])('after %d earlier writes', (earlierWrites) => {
    it.each([0, 1, 2, 3, 4])('is the old or the new one, and only that, if the app dies %d steps in', (steps) => {
      jest.spyOn(console, 'warn').mockImplementation();
      const slot = openInNewProcess();
      for (let count = 0; count < earlierWrites; count += 1) slot.write(FIRST);
      device.fileChangesLeft = steps;
      slot.write(SECOND);

      expect([
        [FIRST, ['longest']],
        [SECOND, ['second']],
      ]).toContainEqual([openInNewProcess().read(), traces()]);
    });
  });

  it('is kept through failed writes, and replaced when there is room again', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const slot = openInNewProcess();
    slot.write(FIRST);
    device.fileChangesLeft = 0;
    slot.write(SECOND);
    slot.write(SECOND);
    expect(slot.read()).toBe(FIRST);

    device.fileChangesLeft = Infinity;
    slot.write(THIRD);
    expect([slot.read(), traces()]).toEqual([THIRD, ['third']]);
  });
});
