import { type Position } from '@cpr-alert/core';

/** All that the fake phone holds outside the app's process. Tests set and read it directly. */
function newDevice() {
  return {
    appState: 'active' as 'active' | 'background',
    isOnline: true,

    storage: new Map<string, { values: Map<string, string>; bytes: string; end: number }>(),
    /** After this many changes to its files the app is cut off from them, as by its death or a full disk. */
    fileChangesLeft: Infinity,
    keychain: new Map<string, { value: string; accessibility: number }>(),
    /** `since_boot`: not unlocked since the phone was switched on. */
    lock: 'unlocked' as 'unlocked' | 'locked' | 'since_boot',

    position: null as (Position & { accuracyM?: number }) | null,
    /** Without it, only the satellites give a usable fix. */
    isNearWifi: true,
    satelliteRequests: [] as number[],
    locationGrant: 'always' as 'always' | 'while_using' | 'approximate' | 'denied' | 'undetermined',
    locationServicesOn: true,
    /** What the volunteer will answer to the system's questions. */
    willAllow: true,
    locationTask: null as { name: string; options: Record<string, unknown> } | null,
    hasForegroundService: false,
    stoppingThrows: false,
    readingPermissionThrows: false,

    notificationGrant: 'granted' as 'granted' | 'denied' | 'undetermined',
    criticalAlertsAllowed: false,
    blockedChannels: new Set<string>(),
    channels: new Map<string, Record<string, unknown>>(),
    /** The notifications on show now, and all that ever were. */
    tray: new Map<string, ShownNotification>(),
    shown: [] as ShownNotification[],
    scheduled: new Map<string, { at: number; notification: ShownNotification }>(),

    showsOverLockScreen: false,
    awakeTags: new Set<string>(),
    soundsPlaying: 0,
    openedUrls: [] as string[],
    /** The base64 of the picture that the volunteer picks; null backs out. */
    photoToPick: null as string | null,

    process: newProcess(),
  };
}

export interface ShownNotification {
  id: string;
  title: string;
  body: string;
  android?: Record<string, unknown>;
  ios?: Record<string, unknown>;
}

/** What the running app has registered with the system. It is gone when the process dies. */
export function newProcess() {
  return {
    tasks: new Map<string, (body: { data: unknown; error: unknown }) => Promise<void>>(),
    appStateListeners: new Set<(state: string) => void>(),
    networkListeners: new Set<(state: { isConnected: boolean; type: string }) => void>(),
    notificationHandler: null as ((event: unknown) => Promise<void>) | null,
  };
}

// Restarting the app resets the module registry, which the phone has to survive.
const globals = globalThis as { fakeDevice?: ReturnType<typeof newDevice> };
export const device = (globals.fakeDevice ??= newDevice());

/** A new phone, on which whatever app is loaded keeps running. */
export function resetDevice(): void {
  Object.assign(device, newDevice(), { process: device.process });
}

export function setAppState(state: typeof device.appState): void {
  device.appState = state;
  [...device.process.appStateListeners].forEach((listener) => listener(state));
}

export function setOnline(isOnline: boolean, type = 'wifi'): void {
  device.isOnline = isOnline;
  [...device.process.networkListeners].forEach((listener) => listener({ isConnected: isOnline, type }));
}
