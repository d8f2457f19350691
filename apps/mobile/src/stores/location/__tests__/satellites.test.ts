import { MINUTE_MS } from '@cpr-alert/core';

import { device } from '../../../../test/device/state';
import { goTo, isAndroid, setUpPhone, START, track } from '../../../../test/phone';
import { enrol, raise } from '../../../../test/world';

setUpPhone();

const askedAtMinutes = () => device.satelliteRequests.map((at) => (at - START) / MINUTE_MS);

it('place a volunteer whose other fixes are all too rough', async () => {
  device.isNearWifi = false;
  await enrol();
  if (isAndroid) await goTo('background');
  await track(20);
  expect(askedAtMinutes()).toEqual([0, 6, 12, 18]);
  expect((await raise()).recipients).toMatchObject([{ locatedBy: 'fix', distanceM: 1500 }]);
});

it('are tried only every 3 minutes while they give nothing usable', async () => {
  await enrol();
  await goTo('background');
  device.position!.accuracyM = 900;
  await track(13);
  expect(askedAtMinutes()).toEqual([6, 9, 12]);
});

it('are left alone while other fixes will do, and outside the available time', async () => {
  await enrol({ availability: { blocks: [{ weekday: 1, startMinute: 600, endMinute: 612 }] } });
  await track(12);
  device.isNearWifi = false;
  await track(12);
  expect(askedAtMinutes()).toEqual([]);
});
