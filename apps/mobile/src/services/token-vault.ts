import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import { attempt } from '@/lib/log';
import { installStorage } from '@/lib/storage';

const KEY = 'session-token';

/** Readable by the location task while the phone is locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall, and deleting from it can fail, so a token counts only beside this mark. */
const holdsToken = installStorage.slot('holds-token', z.literal(true));

export const tokenVault = {
  /** Rejects while the keychain is locked, which does not mean signed out. */
  async read(): Promise<string | null> {
    return holdsToken.read() ? SecureStore.getItemAsync(KEY, OPTIONS) : null;
  },
  async save(token: string): Promise<void> {
    // Overwriting would keep the old item's accessibility.
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    await SecureStore.setItemAsync(KEY, token, OPTIONS);
    holdsToken.write(true);
  },
  async clear(): Promise<void> {
    holdsToken.write(null);
    await attempt('delete the session token', () => SecureStore.deleteItemAsync(KEY, OPTIONS));
  },
};
