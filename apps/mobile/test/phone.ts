import { SECOND_MS } from '@cpr-alert/core';
import { Platform } from 'react-native';

import { deliverFixes } from './device/location';
import { cutConnections, radio } from './device/radio';
import { device, newProcess, setAppState, setOnline } from './device/state';
import { settle, setUpWorld, world } from './world';

/** A Monday, 10:00 in Amsterdam. */
export const START = Date.parse('2027-03-01T09:00:00Z');

export const isAndroid = Platform.OS === 'android';

let phoneLeadMs = 0;

export function trueNow(): number {
  return Date.now() - phoneLeadMs;
}

/** Sets the phone's clock wrong; the server's stays right. */
export function setPhoneClockAhead(seconds: number): void {
  jest.setSystemTime(trueNow() + seconds * SECOND_MS);
  phoneLeadMs = seconds * SECOND_MS;
}

/** Ends the app's process. What the system holds stays. */
export function kill(): void {
  device.process = newProcess();
  device.hasForegroundService = false;
  device.showsOverLockScreen = false;
  device.awakeTags.clear();
  cutConnections();
  // Clearing the fake timers also winds their clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
}

/** A new process that only loads the entry file, as when the system has work for an app that is closed. */
export function launchWithoutScreen(): void {
  kill();
  device.appState = 'background';
  jest.doMock('expo-router/entry', () => ({}));
  require('../index');
}

/** A cold start by the volunteer. It does what the root layout does. */
export async function launch(): Promise<void> {
  launchWithoutScreen();
  device.appState = 'active';
  require('@/stores/app/start').startApp();
  await settle();
}

export async function goTo(state: typeof device.appState): Promise<void> {
  setAppState(state);
  await settle();
}

export async function goOffline(): Promise<void> {
  setOnline(false);
  cutConnections();
  await settle();
}

export async function goOnline(): Promise<void> {
  setOnline(true);
  await settle();
}

/** Moves the phone's clock. Android runs no JavaScript timer in the background. */
export function tick(seconds: number): void {
  if (isAndroid && device.appState === 'background') jest.setSystemTime(Date.now() + seconds * SECOND_MS);
  else jest.advanceTimersByTime(seconds * SECOND_MS);
}

/** Lets time pass for the phone and the server, with no fix from the system. */
export async function wait(seconds: number, stepS = 5): Promise<void> {
  for (let left = seconds; left > 0; left -= stepS) {
    tick(Math.min(left, stepS));
    await radio.syncServerClock();
    await settle();
  }
}

/** Lets time pass while the system delivers a fix each minute. */
export async function track(minutes: number): Promise<void> {
  for (let minute = 0; minute < minutes; minute += 1) {
    await wait(60, 60);
    await deliverFixes();
    await settle();
  }
}

/** As `setUpWorld`, with the app launched and one fake clock for the phone and the server. */
export function setUpPhone(): void {
  setUpWorld();

  beforeEach(async () => {
    jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    phoneLeadMs = 0;
    let serverSet = { to: 0, done: Promise.resolve() };
    radio.syncServerClock = () => {
      const to = trueNow();
      if (to !== serverSet.to) serverSet = { to, done: serverSet.done.then(() => world.server.setClock(to)) };
      return serverSet.done;
    };
    await radio.syncServerClock();
    await launch();
  });
}
