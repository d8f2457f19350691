import { addressAt, away, newPhone } from '@cpr-alert/testing';

import { deliverFixes } from '../../../../test/device/location';
import { holdReply, lose, radio, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { storedText } from '../../../../test/device/storage';
import {
  goOffline,
  goOnline,
  goTo,
  launch,
  launchWithoutScreen,
  setUpPhone,
  track,
  wait,
} from '../../../../test/phone';
import { app, enrol, raise, settle, signIn, world } from '../../../../test/world';

setUpPhone();

function expectNothingLeftOf({ phone }) {
  expect(app.session.status).toBe('signed_out');
  expect([app.profile.data, app.addresses.data, app.calls.data, app.calls.alarm, app.reach]).toEqual(
    Array(5).fill(null)
  );
  expect(storedText()).not.toMatch(new RegExp(`${phone.slice(1)}|Testlaan|Testplein|"lat"`));
  expect([device.keychain.size, device.tray.size, device.scheduled.size, device.soundsPlaying]).toEqual([0, 0, 0, 0]);
  expect(device.showsOverLockScreen).toBe(false);
}

describe('signing in', () => {
  it('leads a new volunteer through registration and set-up, also across restarts', async () => {
    expect(app.session.status).toBe('signed_out');
    await signIn(newPhone());
    await launch();
    expect(app.session.status).toBe('registering');

    await expect(app.profile.save(world.server.profile({ cprCertDate: '2024-03-01' }))).rejects.toMatchObject({
      code: 'certificate_expired',
    });
    await app.profile.save(world.server.profile());
    await launch();
    expect(app.session.status).toBe('setting_up');
  });

  it('names a wrong code, the wait after three, and a missing network', async () => {
    const phone = newPhone();
    await app.session.requestCode(phone);
    const wrong = (await world.server.lastCode(phone)) === '000000' ? '111111' : '000000';
    const failure = () => app.session.verifyCode(phone, wrong).catch((error) => error);

    expect([await failure(), await failure()]).toMatchObject([{ code: 'wrong_code' }, { code: 'wrong_code' }]);
    expect([await failure(), await failure()]).toMatchObject([{ retryAfterS: 60 }, { retryAfterS: 60 }]);
    expect(app.session.endedBecause).toBeNull();
    await goOffline();
    expect(await failure()).toMatchObject({ code: 'network', message: expect.stringContaining('No connection') });
  });
});

describe('staying signed in', () => {
  it('outlasts a keychain that is locked', async () => {
    await enrol();
    device.lock = 'since_boot';
    launchWithoutScreen();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await track(6);
    warn.mockRestore();
    expect(app.session.status).toBe('signed_in');
    expect(device.locationTask).not.toBeNull();

    device.lock = 'locked';
    await track(1);
    expect(requestsTo('POST /device/location').map(({ reply }) => reply)).toEqual([{ stored: true }, { stored: true }]);
  });

  it('outlasts a server that is down', async () => {
    await enrol();
    lose('request', /./);
    await launch();
    expect(app.session.status).toBe('signed_in');
    expect(app.profile).toMatchObject({ data: { firstName: 'Test' }, error: { code: 'network' } });
  });

  it.each([
    ['empty', () => null],
    ['cut off', (text) => text.slice(0, text.length / 2)],
    ['of another shape', () => '{"data":7,"calls":[{}]}'],
  ])('outlasts a cache that is %s, without a screen too', async (_, damage) => {
    await enrol();
    const spoil = () => {
      for (const [id, { values }] of device.storage) {
        if (id === 'install') continue;
        values.forEach((text, key) => (damage(text) ? values.set(key, damage(text)) : values.delete(key)));
      }
    };
    spoil();
    launchWithoutScreen();
    device.position = away(700);
    await track(1);
    await raise();
    expect(app.calls.alarm.call.distanceM).toBe(700);

    spoil();
    await launch();
    expect(app.session.status).toBe('signed_in');
    expect(app.calls.alarm.kind).toBe('incoming');
  });

  it('does not outlast a reinstall, although the keychain does', async () => {
    await enrol();
    device.storage.clear();
    await launch();
    expect([app.session.status, device.keychain.size]).toEqual(['signed_out', 0]);
  });
});

describe('leaving', () => {
  it.each(['signOut', 'deleteAccount'])('by %s leaves nothing on the phone, even during an alarm', async (leave) => {
    const me = await enrol({ addresses: [addressAt(800)] });
    await raise();
    app.metronome.start();
    await app.session[leave]();
    await settle();

    expectNothingLeftOf(me);
    expect(device.locationTask).toBeNull();
    expect(radio.inFlight.size).toBe(0);
    await wait(31, 31);
    await signIn(me.phone);
    expect(app.session.status).toBe(leave === 'signOut' ? 'signed_in' : 'registering');
  });

  it('finishes, and posts no more, even offline and if stopping the task throws', async () => {
    const me = await enrol();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    device.stoppingThrows = true;
    await goOffline();
    await app.session.signOut();
    await goOnline();
    radio.log.length = 0;
    await track(6);
    warn.mockRestore();

    expectNothingLeftOf(me);
    expect(radio.log).toEqual([]);
    device.stoppingThrows = false;
    await deliverFixes();
    expect(device.locationTask).toBeNull();
  });

  it('keeps the account if the server could not delete it', async () => {
    await enrol();
    await goOffline();
    await expect(app.session.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    expect(app.session.status).toBe('signed_in');
  });

  it("gives the phone's next user nothing of the last, not even a late reply", async () => {
    await enrol();
    await raise();
    const list = holdReply('GET /alarms');
    const refreshed = app.calls.refresh();
    await list.isHeld;
    await app.session.signOut();
    await enrol();
    list.release();
    await refreshed;
    expect(app.calls).toMatchObject({ data: [], alarm: null, error: null });
  });

  it('gives the next account a new push token, which a restart keeps', async () => {
    const tokens = () => new Set(requestsTo('PUT /device').map(({ body }) => body!.pushToken));
    await enrol();
    device.notificationGrant = 'denied';
    await launch();
    expect([requestsTo('PUT /device').length, tokens().size]).toEqual([2, 1]);

    await app.session.signOut();
    await enrol();
    expect(tokens().size).toBe(2);
  });

  it('happens by itself when another phone takes over, and says why', async () => {
    const me = await enrol();
    await goTo('background');
    await wait(31, 31);
    await (await world.server.signIn(me.phone)).setDevice();
    await track(5);
    expectNothingLeftOf(me);
    expect(device.locationTask).toBeNull();

    await launch();
    expect(app.session.endedBecause).toBe('signed_in_elsewhere');
  });
});
