import { pathToFileURL } from 'node:url';

import { UserError } from '@/user-error';

import { localNotifier } from './local-notifier';
import { type Notifier } from './notifier';

const METHODS = ['sendPush', 'sendSms', 'placeCall'] as const;

export async function loadNotifier(file: string | undefined): Promise<Notifier> {
  if (!file) return localNotifier;
  const loaded: { default?: Partial<Notifier> } = await import(pathToFileURL(file).href).catch((cause: Error) => {
    throw new UserError(`CPR_NOTIFIER: cannot load ${file}: ${cause.message}`, { cause });
  });
  const missing = METHODS.filter((method) => typeof loaded.default?.[method] !== 'function');
  if (missing.length > 0)
    throw new UserError(`CPR_NOTIFIER: the default export of ${file} lacks ${missing.join(', ')}`);
  return loaded.default as Notifier;
}
