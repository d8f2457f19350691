import { createMMKV, type MMKV } from 'react-native-mmkv';
import { type z } from 'zod';

import { logFailure } from './log';

export interface Slot<Value> {
  /** Null if it is absent, corrupt or of another shape. */
  read(): Value | null;
  write(value: Value | null): void;
}

type OpenSlot = <Value>(key: string, schema: z.ZodType<Value>) => Slot<Value>;

/** The largest memory page of a phone. */
const PAGE_BYTES = 16 * 1024;

/**
 * MMKV appends each write, and `clearAll` leaves the file's first page as it was, so that page is written over.
 * `deleteMMKV` would free an instance that the library's own AppState listeners go on calling.
 */
function erase(file: MMKV): void {
  file.clearAll();
  try {
    file.set('blank', ' '.repeat(PAGE_BYTES));
  } catch (error) {
    logFailure('blank the storage', error);
  }
  file.clearAll();
}

function slotsIn(file: MMKV, beforeWrite?: (file: MMKV) => void): OpenSlot {
  return (key, schema) => ({
    read() {
      try {
        return schema.parse(JSON.parse(file.getString(key) ?? ''));
      } catch {
        return null;
      }
    },
    write(value) {
      // A full disk must not keep an alarm off the screen.
      try {
        beforeWrite?.(file);
        if (value === null) file.remove(key);
        else file.set(key, JSON.stringify(value));
      } catch (error) {
        logFailure(`store ${key}`, error);
      }
    },
  });
}

const accountFile = createMMKV({ id: 'account' });

/** These keys hold a victim's address or the volunteer's position. Each has its own file, erased at every write. */
const tracelessFiles = new Map(['calls', 'location', 'aeds'].map((key) => [key, createMMKV({ id: `account-${key}` })]));

/** What belongs to the volunteer who is signed in. The app works on if it is lost. */
export const accountStorage: { slot: OpenSlot; clear: () => void } = {
  slot(key, schema) {
    const ownFile = tracelessFiles.get(key);
    return (ownFile ? slotsIn(ownFile, erase) : slotsIn(accountFile))(key, schema);
  },
  clear: () => [accountFile, ...tracelessFiles.values()].forEach(erase),
};

/** What belongs to this installation and outlives a sign-out. */
export const installStorage = { slot: slotsIn(createMMKV({ id: 'install' })) };
