import { z } from 'zod';

import { installStorage } from '@/lib/storage';

import { type tokenVault as phoneVault } from './token-vault';

/** A browser has no keychain, so the token is in this site's local storage. */
const token = installStorage.slot('session-token', z.string());

export const tokenVault: typeof phoneVault = {
  read: async () => token.read(),
  save: async (value) => token.write(value),
  clear: async () => token.write(null),
};
