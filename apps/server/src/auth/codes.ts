import { randomInt } from 'node:crypto';

import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS, SIGN_IN_CODE_LENGTH } from '@cpr-alert/core';

import { type Tables } from '@/db/schema';
import { isSameSecret, sha256 } from '@/db/secrets';
import { type Write } from '@/db/store';
import { HttpError, tooManyRequests } from '@/http/errors';

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const CODE_INTERVAL_MS = 30 * SECOND_MS;
const CODES_PER_HOUR = 5;
const TRIES_BEFORE_LOCK = 3;
const LOCK_MS = 60 * SECOND_MS;

type Attempts = Tables['signInAttempts'];

async function attemptsOf({ db }: Write, phone: string): Promise<Attempts> {
  const phoneDigest = sha256(phone);
  const stored = await db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('phoneDigest', '=', phoneDigest)
    .executeTakeFirst();
  return (
    stored ?? { phoneDigest, codeHash: null, codeExpiresAt: 0, sentAt: '[]', failures: 0, lockedUntil: 0, touchedAt: 0 }
  );
}

async function saveAttempts({ db, moment }: Write, attempts: Attempts): Promise<void> {
  const row = { ...attempts, touchedAt: moment.now };
  await db
    .insertInto('signInAttempts')
    .values(row)
    .onConflict((conflict) => conflict.column('phoneDigest').doUpdateSet(row))
    .execute();
}

/** Makes a code that replaces any earlier one. It leaves the count of wrong tries as it is. */
export async function issueCode(write: Write, phone: string): Promise<string> {
  const { now } = write.moment;
  const attempts = await attemptsOf(write, phone);
  const sentAt = (JSON.parse(attempts.sentAt) as Instant[]).filter((at) => at <= now && now - at < HOUR_MS);
  const allowedAt = Math.max(
    (sentAt.at(-1) ?? -Infinity) + CODE_INTERVAL_MS,
    (sentAt.at(-CODES_PER_HOUR) ?? -Infinity) + HOUR_MS
  );
  if (now < allowedAt)
    throw tooManyRequests('too_many_codes', 'A code was sent to this number already.', allowedAt - now);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await saveAttempts(write, {
    ...attempts,
    codeHash: sha256(phone + code),
    codeExpiresAt: now + CODE_LIFETIME_MS,
    sentAt: JSON.stringify([...sentAt, now]),
  });
  return code;
}

/** Uses the code up. A refusal is returned and not thrown, because the failed try has to be committed. */
export async function redeemCode(write: Write, phone: string, typedCode: string): Promise<HttpError | null> {
  const { now } = write.moment;
  const attempts = await attemptsOf(write, phone);
  if (now < attempts.lockedUntil) {
    return tooManyRequests('too_many_tries', 'Too many wrong codes.', attempts.lockedUntil - now);
  }

  const hash = sha256(phone + typedCode.replace(/[\s-]/g, ''));
  if (attempts.codeHash !== null && now < attempts.codeExpiresAt && isSameSecret(hash, attempts.codeHash)) {
    await saveAttempts(write, { ...attempts, codeHash: null, failures: 0 });
    return null;
  }

  const failures = attempts.failures + 1;
  const locks = failures >= TRIES_BEFORE_LOCK;
  await saveAttempts(write, { ...attempts, ...(locks ? { failures: 0, lockedUntil: now + LOCK_MS } : { failures }) });
  const details = locks ? { retryAfterS: LOCK_MS / SECOND_MS } : {};
  return new HttpError(401, 'wrong_code', 'That code is wrong or has expired.', details);
}

export async function forgetAttempts({ db }: Write, phone: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('phoneDigest', '=', sha256(phone)).execute();
}

/** After an hour no limit depends on these rows, and they are about people who may never have signed up. */
export async function forgetOldAttempts({ db, moment }: Write): Promise<void> {
  await db
    .deleteFrom('signInAttempts')
    .where('touchedAt', '<=', moment.now - HOUR_MS)
    .execute();
}
