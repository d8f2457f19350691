import { createMMKV } from 'react-native-mmkv';
import { type z } from 'zod';

import { logFailure } from './log';

export interface Slot<Value> {
  /** Null if it is absent, corrupt or of another shape. */
  read(): Value | null;
  write(value: Value | null): void;
}

function openStorage(id: string): {
  slot: <Value>(key: string, schema: z.ZodType<Value>) => Slot<Value>;
  clear: () => void;
} {
  const mmkv = createMMKV({ id });
  return {
    slot: (key, schema) => ({
      read() {
        try {
          return schema.parse(JSON.parse(mmkv.getString(key) ?? ''));
        } catch {
          return null;
        }
      },
      write(value) {
        // A full disk must not keep an alarm off the screen.
        try {
          if (value === null) mmkv.remove(key);
          else mmkv.set(key, JSON.stringify(value));
        } catch (error) {
          logFailure(`store ${key}`, error);
        }
      },
    }),
    clear: () => mmkv.clearAll(),
  };
}

/** What belongs to the volunteer who is signed in. The app works on if it is lost. */
export const accountStorage = openStorage('account');

/** What belongs to this installation and outlives a sign-out. */
export const installStorage = openStorage('install');
