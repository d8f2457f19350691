import { SCENE_ADDRESS } from '@cpr-alert/testing';
import { expect } from 'vitest';

import { test } from './support/fixtures';

const NOT_DELIVERED = 'Response not delivered — call the emergency number';

test('an accept made offline is delivered late, even after the window has ended', async ({ world, server, phone }) => {
  const app = await world.onDutyAt(500);
  const alarm = await server.raise();
  await app.sees('Cardiac arrest nearby');

  await phone.setAirplaneMode(true);
  await world.pass(60);
  await app.press('Accept');
  await app.sees('You are on your way', 'Sending your response…', SCENE_ADDRESS);
  await world.pass(70);
  expect(await world.myRow(alarm)).toMatchObject({ response: 'expired' });
  await app.sees('Sending your response…', SCENE_ADDRESS);

  await phone.setAirplaneMode(false);

  await app.sees('The control room knows', SCENE_ADDRESS);
  expect(await world.myRow(alarm)).toMatchObject({ response: 'accepted' });
});

test('an accept is retried on a network that is up but loses it', async ({ world, server }) => {
  const app = await world.onDutyAt(500);
  const alarm = await server.raise();
  await app.page.route('**/respond', (route) => route.abort('connectionreset'));

  await Promise.all([
    app.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/respond')),
    app.press('Accept'),
  ]);
  await app.sees('Sending your response…');
  expect(await world.myRow(alarm)).toMatchObject({ response: 'none' });
  await app.page.unroute('**/respond');
  await world.pass(5);

  await app.sees('The control room knows');
  expect(await world.myRow(alarm)).toMatchObject({ response: 'accepted' });
});

test('an accept that is never delivered says so after 2 minutes, and keeps the address', async ({
  world,
  server,
  phone,
}) => {
  const app = await world.onDutyAt(500);
  const alarm = await server.raise();
  await app.sees('Cardiac arrest nearby');

  await phone.setAirplaneMode(true);
  await app.press('Accept');
  await world.pass(60);
  await app.sees('Sending your response…', SCENE_ADDRESS);
  await app.doesNotSee(NOT_DELIVERED);
  await world.pass(60);

  await app.sees(NOT_DELIVERED, app.button('Call 112'), SCENE_ADDRESS);
  await world.pass(5 * 60);
  await app.sees(NOT_DELIVERED, SCENE_ADDRESS);
  expect(await world.myRow(alarm)).toMatchObject({ response: 'expired' });
});

test('the siren stops on Accept, and the metronome beats without a network', async ({ world, server, phone }) => {
  const app = await world.onDutyAt(500);
  await server.raise();
  await app.hears('alarm');
  await app.press('Accept');
  await app.hears();

  await phone.setAirplaneMode(true);
  await app.press('Start metronome');

  await app.hears('metronome');
});
