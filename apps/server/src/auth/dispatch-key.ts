import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { randomSecret } from '@/db/secrets';
import { IN_MEMORY, type Settings } from '@/settings';
import { UserError } from '@/user-error';

export function dispatchKeyFile(dataDir: string): string {
  return path.join(dataDir, 'dispatch-key');
}

/** The key as a client of the server finds it. */
export function readDispatchKey({ dispatchKey, dataDir }: Settings): string {
  if (dispatchKey) return dispatchKey;
  const file = dispatchKeyFile(dataDir);
  const key = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (key) return key;
  throw new UserError(`There is no dispatch key in ${file}. Set CPR_DISPATCH_KEY, or the server's CPR_DATA_DIR.`);
}

/** The key as the server finds it, made on first use. */
export function ensureDispatchKey(settings: Settings): string {
  if (settings.dispatchKey) return settings.dispatchKey;
  if (settings.dataDir === IN_MEMORY) return randomSecret();
  const file = dispatchKeyFile(settings.dataDir);
  if (!existsSync(file)) writeFileSync(file, `${randomSecret()}\n`, { mode: 0o600, flag: 'wx', flush: true });
  return readDispatchKey(settings);
}
