import { away, SCENE_ADDRESS } from '@cpr-alert/testing';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { lose } from '../../../test/device/radio';
import { device } from '../../../test/device/state';
import { app, enrol, setUpWorld, world } from '../../../test/world';
import { fill, happen, openApp, press, see } from './user';

setUpWorld();

beforeEach(async () => {
  await openApp();
  await happen(() => enrol());
});

const raise = (changes = {}) => happen(() => world.server.raise(changes));

it('goes from an incoming alarm to the scene, and keeps the beat when the alarm closes', async () => {
  const alarm = await raise();
  await see('1.5 km away');
  await see(SCENE_ADDRESS);
  await press('Walking route', 'link');
  expect(device.openedUrls).toEqual([expect.stringContaining('travelmode=walking')]);

  await press('Accept');
  await see('30 compressions : 2 breaths');
  expect(screen.getByTestId('map-sketch')).toBeOnTheScreen();
  await press('Arrived');
  await press('Start metronome');
  expect((await world.server.report(alarm)).counts).toMatchObject({ acceptedCpr: 1, arrived: 1 });

  await happen(() => world.server.end(alarm));
  await see('The ambulance is on scene');
  expect(screen.queryByText(SCENE_ADDRESS)).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop metronome' })).toBeOnTheScreen();
  await press('Back to Timeline');
  await see('Accepted and arrived');
});

it('lets a cancelled volunteer who is nearer still go, and then withdraw', async () => {
  const farther = await world.server.volunteer({ fix: away(1900) });
  const alarm = await raise({ requiredCpr: 1 });
  await happen(() => farther.answer(alarm, 'accept'));
  await see('Alarm cancelled');
  await see(/you are nearer/);
  await press('I will still go');
  await see(SCENE_ADDRESS);

  await press('Cancel my response');
  await see('Withdrawn');
});

it('does not tell one whose accept was not delivered that enough others are going', async () => {
  await raise();
  const repair = lose('request', /respond/);
  await press('Accept');
  const now = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 121_000);
  await happen(() => world.server.advance(121));
  await happen(() => app.calls.refresh());

  await see('The control room has not had your answer.');
  expect(screen.queryByText(/Enough volunteers/)).toBeNull();
  repair();
  await press('I will still go');
  await see('The control room knows');
  clock.mockRestore();
});

it('shows nothing but the alarm screens over the lock screen', async () => {
  await happen(() => router.push('/more/profile'));
  await fill({ 'First name': 'Unsaved' });
  await press('Back');
  await see('Leave without saving?');
  device.lock = 'locked';
  await raise();

  const expectOnlyTheAlarm = async () => {
    for (const link of ['/home/more', '/more/addresses', '/no-such-page', '/_sitemap', '/']) {
      await happen(() => router.push(link));
      expect(screen).toHavePathname('/alarm');
      expect(router.canGoBack()).toBe(false);
    }
    await see(SCENE_ADDRESS);
    expect(screen.queryByText(/Timeline|Profile|Leave without saving/, { includeHiddenElements: true })).toBeNull();
  };
  await expectOnlyTheAlarm();
  await press('Accept');
  await expectOnlyTheAlarm();

  await press('Cancel my response');
  expect(screen).toHavePathname('/home');
  expect(device.showsOverLockScreen).toBe(false);
});
