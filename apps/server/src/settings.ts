import { BlockList, isIP } from 'node:net';

import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import { UserError } from '@/user-error';

export const IN_MEMORY = ':memory:';

function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || (isIP(host) !== 0 && loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4'));
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const proxySchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(list: string): boolean {
  return list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

const flag = z.union([z.boolean(), z.stringbool()], 'must be 1 or 0').default(false);
const portMessage = 'must be a whole number from 0 to 65535';

const settingsSchema = z.object({
  host: z.string().default('127.0.0.1').describe('address to listen on'),
  port: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(3000)
    .describe('port to listen on; 0 takes a free one'),
  dataDir: z.string().default('./data').describe(`folder for the SQLite database and the key, or ${IN_MEMORY}`),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL to use in place of SQLite'),
  dispatchKey: z
    .string()
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .optional()
    .describe("the control room's key; else one is made in the data folder"),
  publicUrl: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional()
    .describe('where phones reach this server; goes in SMS links and QR codes'),
  timeZone: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone, such as Europe/Amsterdam')
    .default('Europe/Amsterdam')
    .describe('time zone of availability and opening hours'),
  country: z
    .string()
    .toUpperCase()
    .pipe(z.custom<CountryCode>((code) => isSupportedCountry(String(code)), 'must be a country code, such as NL'))
    .default('NL')
    .describe('country of phone numbers typed without a prefix'),
  notifier: z.string().optional().describe('module whose default export sends push, SMS and voice; else the stand-in'),
  trustProxy: z
    .string()
    .refine(isProxyList, 'must be addresses or ranges such as 10.0.0.0/8, or loopback, separated by commas')
    .default('loopback')
    .describe('addresses or ranges of the proxies whose X-Forwarded-For is believed, comma-separated'),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info').describe('how much is logged'),
  testEndpoints: flag.describe('open the /test routes; loopback only'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingName = keyof Settings;

export function describeSetting(name: SettingName): string {
  return settingsSchema.shape[name].description ?? '';
}

export function environmentName(name: string): string {
  return `CPR_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

/** Checks raw flags and environment values. An empty one counts as unset. */
export function parseSettings(raw: Partial<Record<SettingName, unknown>>): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(raw).filter(([, value]) => value !== '')));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${environmentName(String(path[0]))}: ${message}`);
  throw new UserError([...new Set(problems)].join('\n'));
}

/** Refuses the combinations under which a server would be unsafe or would send dead links. */
export function assertServable({ host, publicUrl, testEndpoints, databaseUrl, dispatchKey }: Settings): void {
  if (databaseUrl && !dispatchKey) {
    throw new UserError('CPR_DISPATCH_KEY is required with CPR_DATABASE_URL, so that every node takes the same key.');
  }
  if (isLoopback(host)) return;
  if (testEndpoints) {
    throw new UserError(`CPR_TEST_ENDPOINTS exposes sign-in codes, so it is refused on ${host}. Use a loopback host.`);
  }
  if (!publicUrl) {
    throw new UserError(`CPR_PUBLIC_URL is required on ${host}, because SMS links and QR codes must point to it.`);
  }
}
