import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { type AddressInput, type AlarmInput, type AvailabilityInput, type PushReply } from '@cpr-alert/core';
import { away, Caller, newPhone, scratchFolder, ServerProcess } from '@cpr-alert/testing';

import { cutConnections, radio, resetRadio } from './device/radio';
import { device, resetDevice } from './device/state';

/** The stores of the app that is running now. After a restart they are new ones. */
export const app = {
  get session() {
    return require('@/stores/session/store').useSessionStore.getState();
  },
  get profile() {
    return require('@/stores/profile/store').useProfileStore.getState();
  },
  get photo() {
    return require('@/stores/photo/store').usePhotoStore.getState();
  },
  get addresses() {
    return require('@/stores/addresses/store').useAddressesStore.getState();
  },
  get availability() {
    return require('@/stores/availability/store').useAvailabilityStore.getState();
  },
  get permissions() {
    return require('@/stores/permissions/store').usePermissionsStore.getState();
  },
  get reach() {
    return require('@/stores/reachability/store').useReachabilityStore.getState().reach;
  },
  get calls() {
    return require('@/stores/calls/store').useLedgerStore.getState();
  },
  get metronome() {
    return require('@/stores/metronome/store').useMetronomeStore.getState();
  },
  get aeds() {
    return require('@/stores/aeds/store').useAedsStore.getState();
  },
  get faq() {
    return require('@/stores/faq/store').useFaqStore.getState();
  },
  get passport() {
    return require('@/stores/passport/store').usePassportStore.getState();
  },
};

export const world = {} as { server: ServerProcess };

/** Gives each test a new server, and a new phone that lies 1500 m from the scene with every permission granted. */
export function setUpWorld(): void {
  let scratch: string;
  let nextServer: Promise<ServerProcess>;

  // To save time, each server gets a copy of one store with the town in it, and starts during the test before.
  function startServer() {
    const dataDir = mkdtempSync(path.join(scratch, 'test-'));
    cpSync(path.join(scratch, 'town'), dataDir, { recursive: true });
    return ServerProcess.start({ CPR_DATA_DIR: dataDir });
  }

  beforeAll(async () => {
    scratch = scratchFolder();
    await (await ServerProcess.startWithTown({ CPR_DATA_DIR: path.join(scratch, 'town') })).stop();
    nextServer = startServer();
  });

  afterAll(async () => {
    await (await nextServer).stop('SIGKILL');
    rmSync(scratch, { recursive: true });
  });

  beforeEach(async () => {
    const server = nextServer;
    nextServer = startServer();
    world.server = await server;
    resetRadio(world.server.url);
    resetDevice();
    device.position = away(1500);
  });

  afterEach(async () => {
    // Signing out ends the app's timers and empties its stores.
    await app.session.signOut();
    cutConnections();
    await world.server.stop('SIGKILL');
  });
}

/** Whether this is a long poll that the server is holding with nothing to say. */
async function isIdlePoll({ config }): Promise<boolean> {
  if (config.url !== '/push' || config.params.waitS === 0) return false;
  const phone = new Caller(world.server.url, config.headers.Authorization.replace('Bearer ', ''));
  const { data } = await phone.request<PushReply>('GET', `/push?waitS=0&after=${config.params.after}`);
  return !data.messages?.length;
}

/** Waits until the app has done all that it can do without time passing. */
export async function settle(): Promise<void> {
  for (;;) {
    await setImmediate();
    const requestsSoFar = radio.log.length;
    const flights = [...radio.inFlight];
    const isBusy = flights.some(({ config }) => config.url !== '/push');
    if (!isBusy) await world.server.messages();
    const isIdle = !isBusy && (await Promise.all(flights.map(isIdlePoll))).every(Boolean);
    await setImmediate();
    if (isIdle && radio.log.length === requestsSoFar && radio.inFlight.size === flights.length) return;
  }
}

export async function signIn(phone: string): Promise<void> {
  await app.session.requestCode(phone);
  await app.session.verifyCode(phone, await world.server.lastCode(phone));
  await settle();
}

export interface Enrolment {
  availability?: Partial<AvailabilityInput>;
  addresses?: AddressInput[];
}

/** Signs in and registers a new volunteer through the stores, "Available now" unless told otherwise. */
export async function enrol({ availability = { availableNow: true }, addresses = [] }: Enrolment = {}) {
  await signIn(newPhone());
  await app.profile.save(world.server.profile());
  for (const address of addresses) await app.addresses.add(address);
  await app.availability.save(availability);
  app.session.finishSetup();
  await settle();
  return app.profile.data;
}

/** Raises an alarm at the scene, and lets the app take it in. */
export async function raise(changes: Partial<AlarmInput> = {}) {
  const alarm = await world.server.raise(changes);
  await settle();
  return alarm;
}
