import { type Area, DAY_MS, HOUR_MS, type NearbyAed, type Profile, type Report } from '@cpr-alert/core';
import { Stage, type TestVolunteer } from '@cpr-alert/testing';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { newStore } from '@/__tests__/harness/store';
import { startStory, STORY_START } from '@/__tests__/harness/story';
import { Clock } from '@/clock';
import { parseSettings } from '@/settings';

import { type Trial, TRIAL_PATH } from '../alarms';
import { startDemo } from '../start';
import { trialText } from '../text';
import { addressOf, FIRST_ALARM_HOUSE, NEWCOMER_HOUSE } from '../town';
import { NEWCOMER_PHONE } from '../volunteers';

const START = Date.parse(STORY_START);
const CHICAGO = { lat: 41.8781, lng: -87.6298 };
const HOME = { label: 'Home', ...addressOf(NEWCOMER_HOUSE) };
const AT_FIRST_ALARM = { victimLat: FIRST_ALARM_HOUSE.lat, victimLng: FIRST_ALARM_HOUSE.lng };

let printed: string[];
beforeEach(() => {
  printed = [];
  const terminal = vi.spyOn(process.stdout, 'write').mockImplementation((text) => Boolean(printed.push(String(text))));
  return () => terminal.mockRestore();
});

async function openDemo(now = START, folder?: string) {
  const dataDir = folder ?? (await newStore()).settings.dataDir;
  const clock = new Clock();
  clock.stopAt(now);
  const demo = await startDemo(parseSettings({ dataDir, port: 0, testEndpoints: true, logLevel: 'silent' }), clock);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= demo.stop());
  onTestFinished(stop);

  const stage = new Stage(demo.url, demo.dispatchKey);
  await stage.setClock(now);
  const tryAlarm = () => stage.controlRoom.call<Trial>('POST', TRIAL_PATH);
  return { stage, dataDir, firstAlarm: demo.firstAlarm, tryAlarm, stop };
}

const offerTo = ({ id }: TestVolunteer, { alarm }: Trial) =>
  alarm?.report.recipients.find(({ volunteerId }) => volunteerId === id);

describe('the made-up town', () => {
  it.each(['2027-01-06T12:00+01:00', '2027-01-10T03:00+01:00', '2027-07-05T23:30+02:00'])(
    'shows every way of being chosen or left out at %s',
    async (now) => {
      const { recipients, leftOut } = (await openDemo(Date.parse(now))).firstAlarm;
      const shown = recipients.slice(0, 8).flatMap(({ channel, task }) => [channel, task]);
      expect(new Set(shown)).toEqual(new Set(['push', 'sms', 'cpr', 'aed']));
      expect(Object.keys(leftOut).sort()).toEqual(['certificate_expired', 'off_duty', 'paused']);
    }
  );

  it("keeps its volunteers' fixes fresh", async () => {
    const { stage, firstAlarm } = await openDemo();
    await stage.end(firstAlarm);
    await stage.setClock(START + HOUR_MS);
    const foundBy = ({ recipients }: Report) => recipients.map(({ locatedBy }) => locatedBy);
    await expect
      .poll(async () => foundBy(await stage.raise(AT_FIRST_ALARM)), { interval: 500 })
      .toEqual(foundBy(firstAlarm));
  });

  it("fills a newcomer's AEDs and Area tabs", async () => {
    const { stage } = await openDemo();
    const newcomer = await stage.volunteer({ phone: NEWCOMER_PHONE, addresses: [HOME] });
    const aeds = await newcomer.call<NearbyAed[]>('GET', `/aeds?lat=${NEWCOMER_HOUSE.lat}&lng=${NEWCOMER_HOUSE.lng}`);
    expect(aeds[0]?.distanceM).toBeLessThan(500);
    expect(new Set(aeds.map(({ openingHours }) => openingHours)).size).toBeGreaterThan(3);

    const area = await newcomer.call<Area>('GET', '/area');
    expect(area).toMatchObject({ regionId: 'Demodam', enoughData: true, volunteers: 301 });
    expect(area.months.filter(({ alarms }) => alarms > 0)).toHaveLength(12);
  });

  it('is as fresh 400 days later, and still knows the newcomer', async () => {
    const first = await openDemo();
    const newcomer = await first.stage.volunteer({ addresses: [HOME] });
    await first.tryAlarm();
    await first.stop();

    const later = await openDemo(START + 400 * DAY_MS, first.dataDir);
    const returned = newcomer.at(later.stage.url);
    expect(later.firstAlarm.recipients).toEqual(first.firstAlarm.recipients);
    expect(later.firstAlarm.leftOut).toEqual(first.firstAlarm.leftOut);
    expect(await returned.call<Profile>('GET', '/profile')).toMatchObject({ status: 'active' });
    expect(await returned.timeline()).toMatchObject([{ distanceM: 300, state: 'closed' }]);

    const { volunteers, alarmsLast30Days, months } = await returned.call<Area>('GET', '/area');
    expect(volunteers).toBe(301);
    expect(alarmsLast30Days).toBeGreaterThan(1);
    expect(months.filter(({ alarms }) => alarms > 0)).toHaveLength(12);
  });

  it("prints the newcomer's code, SMS and call, and nobody else's", async () => {
    const { stage, tryAlarm } = await openDemo();
    await stage.volunteer({ phone: NEWCOMER_PHONE, addresses: [HOME] });
    await tryAlarm();
    await stage.advance(120);

    expect((await stage.messages()).length).toBeGreaterThan(300);
    expect(printed).toEqual([
      expect.stringMatching(/^SMS to \+447700900123: .*code is \d{6}/),
      expect.stringMatching(/^SMS to \+447700900123: .*300 m/),
      expect.stringMatching(/^Voice call to \+447700900123: /),
    ]);
  });
});

describe('an alarm near the newcomer', () => {
  it('is 300 m from their fresh fix anywhere on earth, and from their address once that is stale', async () => {
    const { stage, tryAlarm } = await openDemo();
    const newcomer = await stage.volunteer({ addresses: [HOME], fix: CHICAGO });
    const byFix = await tryAlarm();
    expect(byFix.alarm?.report.recipients).toMatchObject([
      { volunteerId: newcomer.id, channel: 'push', distanceM: 300 },
    ]);
    expect(trialText(byFix)).toMatch(/You +300 m +fresh fix +push[^]*alerted by push/);

    await stage.advance(600);
    const byAddress = await tryAlarm();
    expect(offerTo(newcomer, byAddress)).toMatchObject({ channel: 'sms', locatedBy: 'address', distanceM: 300 });
    expect(trialText(byAddress)).toMatch(/from your address[^]*alerted by SMS/);
  });

  it('says at each step what keeps them from being alerted', async () => {
    const { stage, tryAlarm } = await openDemo();
    const said = async () => trialText(await tryAlarm());
    expect(await said()).toMatch(/No alarm.*nobody has signed in/);

    const newcomer = await stage.signIn();
    expect(await said()).toMatch(/No alarm[^]*not registered yet/);
    await newcomer.call('PUT', '/profile', stage.profile());
    expect(await said()).toMatch(/No alarm[^]*not available at this hour[^]*"Available now"/);
    await newcomer.setAvailability({});
    expect(await said()).toMatch(/No alarm.*no fresh fix and no address\.\nAllow precise location/);

    await newcomer.call('POST', '/addresses', HOME);
    await newcomer.setAvailability({ pausedUntil: '2027-02-01' });
    const whilePaused = await tryAlarm();
    expect(offerTo(newcomer, whilePaused)).toBeUndefined();
    expect(trialText(whilePaused)).toContain('You were left out: paused');

    await newcomer.setAvailability({});
    await newcomer.answer({ id: (await tryAlarm()).alarm?.report.id ?? '' }, 'accept');
    expect(await said()).toContain('You were left out: on another alarm');
  });

  it('follows whoever signed in last', async () => {
    const { stage, tryAlarm } = await openDemo();
    const first = await stage.volunteer({ fix: CHICAGO });
    const second = await stage.volunteer({ addresses: [HOME] });
    expect((await tryAlarm()).newcomer?.id).toBe(second.id);
    await stage.advance(60);
    await stage.signIn(first.phone);
    expect((await tryAlarm()).newcomer?.id).toBe(first.id);
  });

  it('needs the dispatch key, and a real server does not have it', async () => {
    const { stage } = await openDemo();
    expect((await stage.anonymous.request('POST', TRIAL_PATH)).status).toBe(401);
    expect((await (await stage.volunteer()).request('POST', TRIAL_PATH)).status).toBe(401);
    expect((await (await startStory()).controlRoom.request('POST', TRIAL_PATH)).status).toBe(404);
  });
});
