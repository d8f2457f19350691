import { isFresh, MINUTE_MS, SECOND_MS } from '@cpr-alert/core';
import { away } from '@cpr-alert/testing';

import { deliverFixes } from '../../../../test/device/location';
import { requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import {
  goOffline,
  goOnline,
  goTo,
  isAndroid,
  launchWithoutScreen,
  setUpPhone,
  START,
  tick,
} from '../../../../test/phone';
import { enrol, settle } from '../../../../test/world';

setUpPhone();

/** Minutes since the day's start, which is Monday 10:00. */
const clock = (hours: number, minutes = 0) => ((hours + 14) % 24) * 60 + minutes;

const BLOCKS = [
  { weekday: 1, startMinute: 10 * 60 + 30, endMinute: 17 * 60 + 30 },
  { weekday: 1, startMinute: 19 * 60, endMinute: 20 * 60 },
  { weekday: 1, startMinute: 22 * 60, endMinute: 24 * 60 },
  { weekday: 2, startMinute: 0, endMinute: 7 * 60 },
];
const AVAILABLE = [
  [clock(10, 30), clock(17, 30)],
  [clock(19), clock(20)],
  [clock(22), clock(7)],
];
const OFFLINE = [
  [clock(13), clock(13, 40)],
  [clock(16, 2), clock(16, 9)],
  [clock(21, 50), clock(22, 15)],
];
const WALKING = [[clock(12), clock(12, 45)]];
const CYCLING = [[clock(17, 10), clock(17, 50)]];
const RESTARTS = [clock(15, 3), clock(2, 30)];

const STEP_S = 10;
const SAMPLE_S = isAndroid ? 60 : 30;

const during = (spans: number[][], minute: number) => spans.some(([from, to]) => from <= minute && minute < to);
const minuteOf = (instant: number) => (instant - START) / MINUTE_MS;

/** The phone is in a pocket all day, and the system drops every seventh fix. */
async function liveTheDay() {
  let metres = 0;
  let samples = 0;
  for (let second = STEP_S; second < 24 * 3600; second += STEP_S) {
    const minute = second / 60;
    tick(STEP_S);
    metres += STEP_S * (1.4 * Number(during(WALKING, minute)) + 5 * Number(during(CYCLING, minute)));
    device.position = away(metres);

    if (during(OFFLINE, minute) === device.isOnline) await (device.isOnline ? goOffline() : goOnline());
    if (RESTARTS.includes(minute)) launchWithoutScreen();
    if (second % SAMPLE_S === 20 && ++samples % 7 !== 0) await deliverFixes();
  }
  await settle();
}

it('keeps the fix fresh for 99% of the available, online time of a day, and posts nothing outside it', async () => {
  await enrol({ availability: { blocks: BLOCKS } });
  await goTo('background');
  await liveTheDay();

  const posts = requestsTo('POST /device/location');
  const kept = posts.filter(({ reply }) => reply?.stored);
  const seconds = Array.from({ length: 24 * 3600 }, (_, second) => START + second * SECOND_MS).filter(
    (now) => during(AVAILABLE, minuteOf(now)) && !during(OFFLINE, minuteOf(now))
  );
  const fresh = seconds.filter((now) => {
    const held = kept.findLast(({ at }) => at <= now);
    return held && isFresh({ at: Date.parse(held.body!.at as string) }, now);
  });

  expect(fresh.length / seconds.length).toBeGreaterThanOrEqual(0.99);
  expect(posts.filter(({ at }) => !during(AVAILABLE, minuteOf(at)))).toEqual([]);
  expect(posts.filter(({ reply }) => reply && !reply.stored)).toEqual([]);
});
