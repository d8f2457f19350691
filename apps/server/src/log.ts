import { destination, type Logger, pino } from 'pino';

import { type Settings } from '@/settings';

const PHONE_NUMBER_OR_CODE = /\+?\d{6,}/g;

/** Drivers and providers attach rows and requests to their errors, and quote numbers in them. None of that is logged. */
function describeError(error: unknown): object {
  const { name, code, stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  return { name, code, stack: (stack ?? String(error)).replace(PHONE_NUMBER_OR_CODE, '…') };
}

/** JSON lines on standard error, which leaves standard output to the command and the local Notifier. */
export function createLogger(level: Settings['logLevel']): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination(process.stderr.fd));
}
