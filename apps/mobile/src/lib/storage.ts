import { createMMKV, type MMKV } from 'react-native-mmkv';
import { type z } from 'zod';

import { logFailure } from './log';

export interface Slot<Value> {
  /** Null if it is absent, corrupt or of another shape. */
  read(): Value | null;
  write(value: Value | null): void;
}

type OpenSlot = <Value>(key: string, schema: z.ZodType<Value>) => Slot<Value>;

interface StoredText {
  get(): string | undefined;
  set(text: string | null): void;
}

type FilePair = [MMKV, MMKV];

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

function textIn(file: MMKV, key: string): StoredText {
  return {
    get: () => file.getString(key),
    set: (text) => (text === null ? file.remove(key) : file.set(key, text)),
  };
}

/**
 * Two files in turn: the new text goes into the empty one, and only then is the other erased.
 * So a write that fails, or is cut short, leaves the old text or the new.
 */
function tracelessTextIn([first, second]: FilePair, key: string): StoredText {
  const roles = (): { held: MMKV; spare: MMKV } =>
    first.contains(key) ? { held: first, spare: second } : { held: second, spare: first };
  // The last process may have died during a write.
  erase(roles().spare);
  return {
    get: () => roles().held.getString(key),
    set(text) {
      const { held, spare } = roles();
      if (text !== null) spare.set(key, text);
      erase(held);
    },
  };
}

function slotOn<Value>(stored: StoredText, key: string, schema: z.ZodType<Value>): Slot<Value> {
  return {
    read() {
      try {
        return schema.parse(JSON.parse(stored.get() ?? ''));
      } catch {
        return null;
      }
    },
    write(value) {
      // A full disk must not keep an alarm off the screen.
      try {
        stored.set(value === null ? null : JSON.stringify(value));
      } catch (error) {
        logFailure(`store ${key}`, error);
      }
    },
  };
}

const installFile = createMMKV({ id: 'install' });
const accountFile = createMMKV({ id: 'account' });

/** These keys hold a victim's address or the volunteer's position, so their old values must leave no trace. */
const tracelessFiles = new Map<string, FilePair>(
  ['calls', 'location', 'aeds'].map((key) => [key, [createMMKV({ id: `${key}-a` }), createMMKV({ id: `${key}-b` })]])
);

/** What belongs to the volunteer who is signed in. The app works on if it is lost. */
export const accountStorage: { slot: OpenSlot; clear: () => void } = {
  slot(key, schema) {
    const files = tracelessFiles.get(key);
    return slotOn(files ? tracelessTextIn(files, key) : textIn(accountFile, key), key, schema);
  },
  clear: () => [accountFile, ...tracelessFiles.values()].flat().forEach(erase),
};

/** What belongs to this installation and outlives a sign-out. */
export const installStorage: { slot: OpenSlot } = {
  slot: (key, schema) => slotOn(textIn(installFile, key), key, schema),
};
