import { addressAt, away, SCENE_ADDRESS } from '@cpr-alert/testing';

import { pressNotificationButton } from '../../../../test/device/notifications';
import { holdReply, lose, requestsTo } from '../../../../test/device/radio';
import { device, setOnline } from '../../../../test/device/state';
import { storedText } from '../../../../test/device/storage';
import {
  goOffline,
  goOnline,
  goTo,
  isAndroid,
  launch,
  launchWithoutScreen,
  setPhoneClockAhead,
  setUpPhone,
  wait,
} from '../../../../test/phone';
import { app, enrol, raise, settle, world } from '../../../../test/world';

setUpPhone();

const rings = () => device.shown.filter(({ title }) => title === 'Cardiac arrest nearby');
const trayTexts = () => [...device.tray.values()].map(({ body }) => body);

async function textsTo({ phone }) {
  const messages = await world.server.messages();
  return messages.filter((sent) => sent.phone === phone && sent.kind === 'alarm' && sent.channel !== 'push');
}

describe('an offer', () => {
  it('rings in a pocket, without the address, and is acknowledged so that no SMS follows', async () => {
    const me = await enrol();
    await goTo('background');
    await raise();

    expect(app.calls.alarm).toMatchObject({
      kind: 'incoming',
      call: { distanceM: 1500, victimAddressText: SCENE_ADDRESS },
    });
    expect(trayTexts()).toEqual(['Someone 1500 m from you needs CPR.']);
    expect(JSON.stringify(device.shown)).not.toContain('Testplein');
    expect(rings()[0]).toMatchObject(
      isAndroid
        ? { android: { fullScreenAction: { id: 'default' }, loopSound: true, timeoutAfter: 120_000 } }
        : { ios: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' } }
    );
    await wait(30);
    expect(await textsTo(me)).toEqual([]);
  });

  it('is as loud as the platform allows', async () => {
    device.criticalAlertsAllowed = true;
    await enrol();
    await raise();
    expect(isAndroid ? device.channels.get(rings()[0].android!.channelId as string) : rings()[0].ios).toMatchObject(
      isAndroid ? { sound: 'alarm', importance: 4, bypassDnd: true } : { critical: true, criticalVolume: 1 }
    );
  });

  it('is not acknowledged if notifications were switched off meanwhile, so the SMS follows', async () => {
    const me = await enrol();
    await goTo('background');
    if (isAndroid) device.blockedChannels.add('alarm-v1');
    else device.notificationGrant = 'denied';
    await raise();

    expect(requestsTo('POST /push/ack')).toEqual([]);
    await wait(20);
    expect(await textsTo(me)).toMatchObject([{ channel: 'sms' }]);
  });

  it('rings once although its push comes again, also after a restart', async () => {
    await enrol();
    lose('request', /push\/ack/);
    await raise();
    await wait(10);
    await launch();

    expect(requestsTo('POST /push/ack').length).toBeGreaterThan(2);
    expect(rings()).toHaveLength(1);
    expect(app.calls.alarm.kind).toBe('incoming');
  });

  it.each([
    ['its window', () => wait(120, 120), 'expired'],
    ['its cancellation', (alarm) => world.server.end(alarm, 'false_alarm'), 'cancelled_by_system'],
  ])('does not ring for a push that arrives after %s', async (_, overtake, response) => {
    await enrol();
    const push = holdReply('GET /push');
    const alarm = await world.server.raise();
    await push.isHeld;
    await overtake(alarm);
    push.release();
    await settle();

    expect(app.calls.data).toMatchObject([{ response }]);
    expect(app.calls.alarm).toBeNull();
    expect(device.shown).toEqual([]);
  });

  it('rings again in a new round', async () => {
    await enrol();
    const other = await world.server.volunteer({ fix: away(100) });
    const alarm = await raise({ requiredCpr: 1 });
    await other.answer(alarm, 'accept');
    await settle();
    expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'filled', canStillGo: false });
    app.calls.dismiss();

    await other.answer(alarm, 'withdraw');
    await settle();
    expect(app.calls.alarm).toMatchObject({ kind: 'incoming', call: { round: 2 } });
    expect(rings()).toHaveLength(2);
  });

  it.each([0, 3600, -3600])(
    "lapses offline at the server's deadline, with the phone's clock %d s ahead",
    async (lead) => {
      setPhoneClockAhead(lead);
      await enrol();
      await raise();
      await goOffline();
      await wait(119, 119);
      expect(app.calls.alarm.kind).toBe('incoming');

      await wait(1);
      expect(app.calls.alarm).toBeNull();
      expect(app.calls.data).toMatchObject([{ response: 'expired' }]);
      expect(device.tray.size).toBe(0);
      expect(storedText()).not.toContain('Testplein');
    }
  );

  it('is not brought back by a list that lay waiting while the app was suspended', async () => {
    await enrol();
    await raise();
    const list = holdReply('GET /alarms');
    const refreshed = app.calls.refresh();
    await list.isHeld;
    jest.setSystemTime(Date.now() + 600_000);
    list.release();
    await refreshed;
    expect(app.calls).toMatchObject({ alarm: null, data: [{ response: 'expired' }] });
  });

  it('shows the nearer of two first, and the other after a decline', async () => {
    await enrol();
    const [far, near] = [away(0), away(1200)];
    await raise({ victimLat: near.lat, victimLng: near.lng });
    await raise({ victimLat: far.lat, victimLng: far.lng });
    expect(app.calls.alarm.call.distanceM).toBe(300);

    app.calls.answer(app.calls.alarm.call.id, 'decline');
    expect(app.calls.alarm.call.distanceM).toBe(1500);
    app.calls.answer(app.calls.alarm.call.id, 'accept');
    await settle();
    expect(app.calls.alarm).toMatchObject({ kind: 'active', delivery: 'delivered' });
    expect(device.tray.size).toBe(0);
  });

  it('made by SMS shows in an open app, and so does its end', async () => {
    device.locationGrant = 'denied';
    await enrol({ addresses: [addressAt(800)] });
    const alarm = await raise();
    await wait(15);
    expect(app.calls.alarm).toMatchObject({ kind: 'incoming', call: { channel: 'sms', distanceM: 800 } });

    await world.server.end(alarm, 'false_alarm');
    await wait(5);
    expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'false_alarm' });
  });

  it('is back on screen after a cold start without network, until its window has passed', async () => {
    await enrol();
    await raise();
    await goOffline();
    await launch();
    expect(app.calls.alarm).toMatchObject({ kind: 'incoming', call: { victimAddressText: SCENE_ADDRESS } });

    jest.setSystemTime(Date.now() + 120_000);
    await launch();
    expect(app.calls.alarm).toBeNull();
    expect(storedText()).not.toContain('Testplein');
  });

  it('is found after a move from Wi-Fi to mobile data has left the poll dead', async () => {
    await enrol();
    const deadPoll = holdReply('GET /push');
    await world.server.raise();
    await deadPoll.isHeld;
    setOnline(true, 'cellular');
    await settle();
    expect(rings()).toHaveLength(1);
  });

  it('is found when the network returns', async () => {
    await enrol();
    await goTo('background');
    await goOffline();
    await raise();
    await wait(60, 60);
    await goOnline();
    expect(rings()).toHaveLength(1);
  });
});

describe('the buttons on the notification', () => {
  it('accept from a process without a screen', async () => {
    await enrol();
    const alarm = await raise();
    launchWithoutScreen();
    await pressNotificationButton(rings()[0].id, 'accept');
    await settle();
    expect((await world.server.report(alarm)).counts.acceptedCpr).toBe(1);
  });

  it('accept just after the window, as the server takes a late accept', async () => {
    await enrol();
    const alarm = await raise();
    launchWithoutScreen();
    await wait(121, 121);
    await pressNotificationButton(rings()[0].id, 'accept');
    await settle();
    expect((await world.server.report(alarm)).counts.acceptedCpr).toBe(1);
    expect(app.calls.alarm).toMatchObject({ kind: 'active', call: { victimAddressText: SCENE_ADDRESS } });
  });

  it('do not undo a decline that is still queued', async () => {
    await enrol();
    const alarm = await raise();
    await goOffline();
    app.calls.answer(alarm.id, 'decline');
    await pressNotificationButton(rings()[0].id, 'accept');
    await settle();
    expect(app.calls.ledger.answers).toMatchObject([{ action: 'decline' }]);
  });

  it('do not reopen a declined alarm', async () => {
    await enrol();
    const alarm = await raise();
    app.calls.answer(alarm.id, 'decline');
    await settle();
    await launch();
    await pressNotificationButton(rings()[0].id, 'accept');
    await settle();

    expect(app.calls.alarm).toBeNull();
    expect(requestsTo(`POST /alarms/${alarm.id}/respond`)).toMatchObject([{ body: { action: 'decline' } }]);
  });
});

describe('an ending', () => {
  it('lets a cancelled volunteer who is nearer still go', async () => {
    await enrol();
    const farther = await world.server.volunteer({ fix: away(1900) });
    const alarm = await raise({ requiredCpr: 1 });
    await farther.answer(alarm, 'accept');
    await settle();
    expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'filled', canStillGo: true });
    expect(trayTexts()).toEqual([expect.stringContaining('you are nearer')]);
    expect(storedText()).not.toContain('Testplein');

    app.calls.answer(alarm.id, 'accept');
    await settle();
    expect(app.calls.alarm).toMatchObject({ kind: 'active', call: { victimAddressText: SCENE_ADDRESS } });
  });

  it('gives its reason to one on the way, and leaves the metronome running until dismissed', async () => {
    await enrol();
    const alarm = await raise();
    app.calls.answer(alarm.id, 'accept');
    app.metronome.start();
    await settle();
    await world.server.end(alarm, 'unsafe_scene');
    await settle();

    expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'unsafe_scene' });
    expect(trayTexts()).toEqual(['The scene is not safe. Stay away.']);
    expect(storedText()).not.toContain('Testplein');
    expect([device.soundsPlaying, device.awakeTags.size]).toEqual([1, 1]);

    app.calls.dismiss();
    await settle();
    expect([device.soundsPlaying, device.awakeTags.size, device.tray.size]).toEqual([0, 0, 0]);
    await launch();
    expect(app.calls.alarm).toBeNull();
  });

  it('comes after 45 minutes also without network', async () => {
    await enrol();
    app.calls.answer((await raise()).id, 'accept');
    await settle();
    await goOffline();
    await wait(45 * 60, 900);
    expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'timed_out' });
  });
});

it('shows over the lock screen only while an alarm screen is up', async () => {
  await enrol();
  expect(device.showsOverLockScreen).toBe(false);
  const alarm = await raise();
  expect(device.showsOverLockScreen).toBe(isAndroid);
  app.calls.answer(alarm.id, 'accept');
  expect(device.showsOverLockScreen).toBe(isAndroid);
  app.calls.answer(alarm.id, 'withdraw');
  expect(device.showsOverLockScreen).toBe(false);
});
