import { MINUTE_MS } from '@cpr-alert/core';

import { deliverFixes } from '../../../../test/device/location';
import { holdReply, lose, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { goTo, isAndroid, launch, launchWithoutScreen, setUpPhone, START, tick, track } from '../../../../test/phone';
import { enrol, raise, settle } from '../../../../test/world';

setUpPhone();

const postMinutes = () => requestsTo('POST /device/location').map(({ at }) => (at - START) / MINUTE_MS);
const reminderMinute = () => (device.scheduled.get('location-reminder')!.at - START) / MINUTE_MS;

describe('the background task', () => {
  it('samples by time, with no distance filter and no pausing', async () => {
    await enrol();
    expect(device.locationTask!.options).toEqual(
      isAndroid
        ? {
            accuracy: 3,
            timeInterval: 60_000,
            distanceInterval: 0,
            foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
          }
        : {
            accuracy: 3,
            activityType: 1,
            pausesUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
            deferredUpdatesInterval: 30_000,
          }
    );
  });

  it('works with only the entry file loaded, on a locked phone, in a new process each time', async () => {
    await enrol();
    device.lock = 'locked';
    for (let minute = 0; minute < 10; minute += 1) {
      launchWithoutScreen();
      tick(60);
      await deliverFixes();
    }
    expect(postMinutes()).toEqual([0, 5, 10]);
    expect(device.locationTask).not.toBeNull();

    await raise();
    expect(device.tray.size).toBe(1);
  });

  it('is started again when the app is next opened, which brings back the foreground service', async () => {
    await enrol();
    launchWithoutScreen();
    await track(1);
    expect(device.hasForegroundService).toBe(false);
    await launch();
    expect(device.hasForegroundService).toBe(isAndroid);
  });

  it('is started again when the app is opened after the system has silenced it', async () => {
    await enrol();
    await goTo('background');
    device.locationTask = null;
    await track(20);
    await goTo('active');
    expect(device.locationTask).not.toBeNull();
  });

  it('is left alone while it delivers', async () => {
    await enrol();
    const task = device.locationTask;
    await goTo('background');
    await track(20);
    await goTo('active');
    expect(device.locationTask).toBe(task);
  });

  it('is started on opening without waiting for a slow server', async () => {
    await enrol();
    launchWithoutScreen();
    await track(1);
    device.locationTask = null;
    ['GET /profile', 'GET /availability'].forEach(holdReply);
    device.appState = 'active';
    require('@/stores/app/start').startApp();
    await settle();
    expect(device.locationTask).not.toBeNull();
  });

  it('goes on if a run without a screen cannot read the permission', async () => {
    await enrol();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    device.readingPermissionThrows = true;
    launchWithoutScreen();
    await track(5);
    device.readingPermissionThrows = false;
    warn.mockRestore();
    expect(device.locationTask).not.toBeNull();
    expect(postMinutes()).toEqual([0, 5]);
    expect(reminderMinute()).toBe(25);
  });

  it('does not put off the reminder by runs that report nothing', async () => {
    await enrol();
    lose('request', /location/);
    for (let minute = 0; minute < 10; minute += 1) {
      launchWithoutScreen();
      await track(1);
    }
    expect(reminderMinute()).toBe(20);
  });

  it('sets the reminder again on opening, as a force stop drops it', async () => {
    await enrol({ availability: { blocks: [{ weekday: 1, startMinute: 660, endMinute: 720 }] } });
    device.scheduled.clear();
    await launch();
    expect(reminderMinute()).toBe(80);
  });

  it('keeps a reminder 20 minutes ahead of the last report', async () => {
    await enrol();
    await goTo('background');
    await track(7);
    expect(reminderMinute()).toBe(25);
  });
});
