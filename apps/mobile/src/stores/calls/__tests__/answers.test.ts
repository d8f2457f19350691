import { away, SCENE_ADDRESS } from '@cpr-alert/testing';

import { holdReply, lose, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { storedText } from '../../../../test/device/storage';
import { goOffline, goOnline, goTo, launch, setUpPhone, track, wait } from '../../../../test/phone';
import { app, enrol, raise, settle, world } from '../../../../test/world';

setUpPhone();

let me;
let alarm;

beforeEach(async () => {
  me = await enrol();
  alarm = await raise({ requiredCpr: 1 });
});

const tries = () => requestsTo(`POST /alarms/${alarm.id}/respond`);

async function answer(action) {
  app.calls.answer(alarm.id, action);
  await settle();
}

async function onServer() {
  return (await world.server.report(alarm)).recipients.find(({ volunteerId }) => volunteerId === me.id)!;
}

it('is tried every 5 s for 2 minutes with the address on screen, and then fails aloud', async () => {
  const tappedAt = Date.now();
  await goOffline();
  await answer('accept');
  await wait(115);
  expect(app.calls.alarm).toMatchObject({
    kind: 'active',
    delivery: 'sending',
    call: { victimAddressText: SCENE_ADDRESS },
  });

  await wait(30);
  const triedAfterS = new Set(tries().map(({ at }) => (at - tappedAt) / 1000));
  expect([...triedAfterS]).toEqual(Array.from({ length: 24 }, (_, index) => index * 5));
  expect(app.calls.alarm).toMatchObject({
    kind: 'active',
    delivery: 'failed',
    call: { victimAddressText: SCENE_ADDRESS },
  });
  expect([...device.tray.values()]).toMatchObject([{ body: 'Response not delivered — call the emergency number' }]);

  await goOnline();
  expect((await onServer()).response).toBe('expired');
  expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'not_delivered', canStillGo: true });
  await answer('accept');
  expect(app.calls.alarm).toMatchObject({ kind: 'active', delivery: 'delivered' });
});

it('counts when it arrives after the window, and keeps the address although the server has taken it back', async () => {
  await wait(100, 100);
  const repair = lose('request', /respond/);
  await answer('accept');
  await wait(40);
  expect((await onServer()).response).toBe('expired');
  expect(app.calls.alarm).toMatchObject({ delivery: 'sending', call: { victimAddressText: SCENE_ADDRESS } });

  repair();
  await wait(5);
  expect((await onServer()).response).toBe('accepted');
  expect(app.calls.alarm.delivery).toBe('delivered');
});

it('survives a restart, and goes out in order', async () => {
  await goOffline();
  await answer('accept');
  await answer('arrive');
  await launch();
  expect(app.calls.alarm).toMatchObject({ kind: 'active', delivery: 'sending', hasArrived: true });

  await goOnline();
  expect(tries().flatMap(({ body, reply }) => (reply ? body!.action : []))).toEqual(['accept', 'arrive']);
  expect(await onServer()).toMatchObject({ response: 'accepted', arrivedAt: expect.any(String) });
});

it('is retried while the volunteer is in the maps app, where Android stops timers', async () => {
  const repair = lose('request', /respond/);
  await answer('accept');
  await goTo('background');
  repair();
  await track(1);
  expect((await onServer()).response).toBe('accepted');
});

it('is tried again straight after a timeout, which needs no timer', async () => {
  await goTo('background');
  const repair = lose('reply', /respond/);
  const reply = holdReply(`POST /alarms/${alarm.id}/respond`);
  app.calls.answer(alarm.id, 'accept');
  await reply.isHeld;
  repair();
  jest.setSystemTime(Date.now() + 4500);
  reply.release();
  await settle();
  expect(app.calls.alarm.delivery).toBe('delivered');
});

it('is known to be delivered if only its reply was lost', async () => {
  lose('reply', /respond/);
  await answer('accept');
  await wait(5);
  expect(app.calls).toMatchObject({ isSending: false, alarm: { kind: 'active', delivery: 'delivered' } });
});

it('is not undone by a list that was already on its way', async () => {
  const list = holdReply('GET /alarms');
  const refreshed = app.calls.refresh();
  await list.isHeld;
  await answer('accept');
  list.release();
  await refreshed;
  expect(app.calls.alarm.kind).toBe('active');
  expect(device.shown).toHaveLength(1);
});

it('does not hide a closing that overtook its reply', async () => {
  const reply = holdReply(`POST /alarms/${alarm.id}/respond`);
  app.calls.answer(alarm.id, 'accept');
  await reply.isHeld;
  await world.server.end(alarm, 'unsafe_scene');
  await settle();
  reply.release();
  await settle();
  expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'unsafe_scene' });
});

it('does not hide a new round that overtook its refusal', async () => {
  const other = await world.server.volunteer({ fix: away(100) });
  const second = await raise({ requiredCpr: 1 });
  const push = holdReply('GET /push');
  await other.answer(second, 'accept');
  await push.isHeld;

  const refusal = holdReply(`POST /alarms/${second.id}/respond`);
  app.calls.answer(second.id, 'accept');
  await refusal.isHeld;
  await other.answer(second, 'withdraw');
  push.release();
  await settle();
  refusal.release();
  await settle();
  expect([...device.tray.keys()]).toContain(`${second.id}:2`);
});

it('gives the reason if the server refuses it', async () => {
  await goOffline();
  await answer('accept');
  await world.server.end(alarm, 'ambulance_on_scene');
  await goOnline();
  expect(app.calls).toMatchObject({ isSending: false, alarm: { kind: 'ended', reason: 'ambulance_on_scene' } });
  expect(storedText()).not.toContain('Testplein');
});

it('can be tried again after it has failed, and its arrival waits for that', async () => {
  const repair = lose('request', /respond/);
  await answer('accept');
  await answer('arrive');
  await wait(120, 60);
  repair();
  await wait(5);
  expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'not_delivered' });

  app.calls.retry();
  await settle();
  expect(await onServer()).toMatchObject({ response: 'accepted', arrivedAt: expect.any(String) });
});

it('that reports an arrival is sent however late, and calls nobody away from CPR', async () => {
  await answer('accept');
  await goOffline();
  await answer('arrive');
  await wait(600, 60);
  expect(app.calls.alarm).toMatchObject({ kind: 'active', delivery: 'sending', hasArrived: true });
  expect(device.tray.size).toBe(0);

  await goOnline();
  expect((await onServer()).arrivedAt).not.toBeNull();
  expect(app.calls.alarm.delivery).toBe('delivered');
});

it('that declines drops the address at once, also offline', async () => {
  await goOffline();
  await answer('decline');
  expect(app.calls).toMatchObject({ alarm: null, isSending: true });
  expect(storedText()).not.toContain('Testplein');

  await goOnline();
  expect(app.calls.data).toMatchObject([{ response: 'declined' }]);
});

it('that withdraws is sent however late, so that the next volunteer is alerted', async () => {
  await answer('accept');
  await goOffline();
  await answer('withdraw');
  await wait(120, 60);
  expect(app.calls.alarm).toMatchObject({ kind: 'ended', reason: 'not_delivered' });
  app.calls.dismiss();
  await wait(300, 300);

  const next = await world.server.volunteer({ fix: away(600) });
  await goOnline();
  expect(app.calls.alarm).toBeNull();
  expect(await next.pushes()).toMatchObject([{ kind: 'alarm', round: 2 }]);
});

it('that has failed and was then taken back does not come back to life', async () => {
  await goOffline();
  await answer('accept');
  await wait(120, 60);
  await answer('withdraw');
  await goOnline();
  expect((await onServer()).response).toBe('expired');
  expect(app.calls).toMatchObject({ alarm: null, isSending: false });
});
