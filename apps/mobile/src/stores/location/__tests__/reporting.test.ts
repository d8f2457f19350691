import { MINUTE_MS, toIso } from '@cpr-alert/core';
import { addressAt, away } from '@cpr-alert/testing';

import { deliverFixes, systemFix } from '../../../../test/device/location';
import { lose, radio, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { storedText } from '../../../../test/device/storage';
import {
  goOffline,
  goOnline,
  goTo,
  setPhoneClockAhead,
  setUpPhone,
  START,
  tick,
  track,
  trueNow,
  wait,
} from '../../../../test/phone';
import { app, enrol, raise, settle, signIn, world } from '../../../../test/world';

setUpPhone();

const posts = () => requestsTo('POST /device/location');
const postMinutes = () => posts().map(({ at }) => (at - START) / MINUTE_MS);
const recipients = async () => (await raise()).recipients;

describe('the gate', () => {
  it('keeps a phone that lies still for 8 hours fresh all along', async () => {
    await enrol();
    await goTo('background');
    await track(8 * 60);

    expect(postMinutes()).toEqual(Array.from({ length: 97 }, (_, index) => index * 5));
    expect(posts().every(({ reply }) => reply!.stored)).toBe(true);
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix', channel: 'push' }]);
  });

  it('turns 3,600 still fixes in an hour into 12 posts, also when they overlap', async () => {
    await enrol();
    radio.log.length = 0;
    for (let second = 0; second < 3600; second += 1) {
      tick(1);
      await Promise.all([deliverFixes(), deliverFixes()]);
    }
    expect(posts()).toHaveLength(12);
  });

  it('posts after 200 m and not before', async () => {
    await enrol();
    for (const metres of [1400, 1301, 1299]) {
      tick(30);
      await deliverFixes([systemFix(away(metres))]);
    }
    expect(posts()).toHaveLength(2);
    expect(await recipients()).toMatchObject([{ distanceM: 1299 }]);
  });

  it('leaves no trail in storage', async () => {
    await enrol();
    for (const metres of [1100, 700]) {
      tick(30);
      await deliverFixes([systemFix(away(metres))]);
    }
    expect(storedText()).toContain(String(away(700).lat));
    expect(storedText()).not.toContain(String(away(1100).lat));
  });

  it('posts only the newest usable fix of a late, shuffled or repeated batch, with its own time', async () => {
    await enrol();
    await goTo('background');
    await wait(8 * 60, 8 * 60);
    const at = (minute) => START + minute * MINUTE_MS;
    const batch = [
      systemFix(away(300), at(2)),
      systemFix(away(900), at(6) + 0.4),
      systemFix({ ...away(50), accuracyM: 3000 }, at(7)),
      systemFix({ ...away(50), accuracyM: -1 }, at(7.5)),
      systemFix(away(600), at(4)),
    ];
    await deliverFixes(batch);
    await deliverFixes(batch);
    await deliverFixes([systemFix(away(10), at(3))]);

    expect(posts().slice(1)).toMatchObject([{ body: { ...away(900), at: toIso(at(6)) } }]);
  });

  it('never passes off an old fix as new, and is not silenced by one from the future', async () => {
    device.position = null;
    await enrol();
    await deliverFixes([systemFix(away(100), START - 11 * MINUTE_MS)]);
    expect(posts()).toEqual([]);

    await deliverFixes([systemFix(away(100), START + 600 * MINUTE_MS)]);
    device.position = away(100);
    await track(5);
    expect(postMinutes()).toEqual([0, 5]);
  });

  it.each([1800, -1800])("goes by the server's time with the phone's clock %d s ahead", async (lead) => {
    setPhoneClockAhead(lead);
    await enrol({ availability: { blocks: [{ weekday: 1, startMinute: 600, endMinute: 615 }] } });
    await track(9);
    expect(posts().at(-1)!.body!.at).toBe(toIso(trueNow() - 4 * MINUTE_MS));
    await track(20);
    expect(posts().map(({ reply }) => reply!.stored)).toEqual([true, true, true]);
  });

  it('asks for a fix itself when the system sends none', async () => {
    await enrol();
    await wait(11 * 60, 15);
    expect(postMinutes()).toEqual([0, 5, 10]);
  });

  it('tries again after a failed post, without flooding', async () => {
    await enrol();
    await goTo('background');
    const repair = lose('request', /location/);
    await track(5);
    for (let second = 0; second < 40; second += 1) {
      tick(1);
      await deliverFixes();
    }
    expect(posts()).toHaveLength(1 + 3);

    repair();
    await track(1);
    expect(posts().at(-1)!.reply).toEqual({ stored: true });
  });

  it('posts as soon as the network is back', async () => {
    await enrol({ addresses: [addressAt(800)] });
    await goOffline();
    await track(12);
    expect(app.reach).toEqual({ by: 'address', why: 'no_recent_fix' });
    await goOnline();
    expect(app.reach).toEqual({ by: 'position', fixAt: Date.now(), channel: 'push' });
  });
});

describe('availability', () => {
  it('sends nothing outside it, and at once when it begins', async () => {
    await enrol({ availability: { blocks: [{ weekday: 1, startMinute: 610, endMinute: 618 }] } });
    expect(app.reach).toEqual({ by: 'nothing', why: 'off_duty' });
    await track(19);
    await app.availability.save({ availableNow: true });
    await settle();
    expect(postMinutes()).toEqual([10, 15, 19]);
  });

  it('stops location for a long pause, and reminds the volunteer when it ends', async () => {
    await enrol();
    await app.availability.save({ pausedUntil: '2027-03-20' });
    await settle();
    expect(app.reach).toEqual({ by: 'nothing', why: 'paused' });
    expect(device.locationTask).toBeNull();
    expect(toIso(device.scheduled.get('location-reminder')!.at)).toBe('2027-03-19T23:20:00.000Z');
  });

  it('ends with the certificate, and is back with a new date', async () => {
    await enrol();
    await app.profile.save(world.server.profile({ cprCertDate: '2025-03-01' }));
    await wait(14 * 3600, 14 * 3600);
    expect(app.reach).toEqual({ by: 'nothing', why: 'certificate_expired' });
    expect(device.locationTask).toBeNull();

    await app.profile.save(world.server.profile());
    await settle();
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix' }]);
  });

  it('learns of a change that this phone did not make', async () => {
    const { phone } = await enrol();
    await goTo('background');
    await wait(31, 31);
    await (await world.server.signIn(phone)).setAvailability({ availableNow: false });
    await track(15);
    expect(posts().map(({ reply }) => reply!.reason)).toEqual([undefined, 'unavailable']);
  });
});

describe('permissions', () => {
  it.each([
    ['no_permission', { locationGrant: 'denied' }],
    ['approximate', { locationGrant: 'approximate' }],
    ['services_off', { locationServicesOn: false }],
  ])('falls back to the addresses on %s, and returns by itself', async (why, change) => {
    await enrol({ addresses: [addressAt(800)] });
    await goTo('background');
    Object.assign(device, change);
    await goTo('active');
    expect(app.reach).toEqual({ by: 'address', why });
    expect(app.permissions.smsOnly).toBe(true);
    expect(await recipients()).toMatchObject([{ locatedBy: 'address', channel: 'sms', distanceM: 800 }]);

    await goTo('background');
    Object.assign(device, { locationGrant: 'always', locationServicesOn: true });
    await goTo('active');
    expect(device.locationTask).not.toBeNull();
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix', channel: 'push', distanceM: 1500 }]);
  });

  it('resumes in the background when the location switch comes back on', async () => {
    await enrol();
    device.locationServicesOn = false;
    await goTo('active');
    await goTo('background');
    device.locationServicesOn = true;
    await track(1);
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix' }]);
  });

  it('are asked for, and used at once', async () => {
    Object.assign(device, { locationGrant: 'undetermined', notificationGrant: 'undetermined' });
    await enrol();
    expect(app.permissions).toMatchObject({ location: 'undetermined', notifications: 'undetermined', smsOnly: true });
    expect(app.reach).toEqual({ by: 'nothing', why: 'no_address' });

    await app.permissions.requestLocation();
    await settle();
    expect(app.reach).toMatchObject({ by: 'position', channel: 'sms' });
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix', channel: 'sms' }]);

    await app.permissions.requestNotifications();
    await settle();
    expect(app.permissions).toMatchObject({ location: 'always', notifications: 'granted', smsOnly: false });
    expect(await recipients()).toMatchObject([{ channel: 'push' }]);
  });

  it('are told to the server again after a new sign-in', async () => {
    const { phone } = await enrol();
    await app.session.signOut();
    await wait(31, 31);
    await signIn(phone);
    expect(await recipients()).toMatchObject([{ locatedBy: 'fix', channel: 'push' }]);
  });
});
