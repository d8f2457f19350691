import { type Instant, SECOND_MS } from '@cpr-alert/core';

import { isSameSecret, type Signer } from '@/db/secrets';

export const TOKEN_LIFETIME_MS = 120 * SECOND_MS;
const SIGNATURE_BYTES = 12;
const INSTANT_BYTES = 6;

export interface PassportClaim {
  readonly volunteerCode: string;
  readonly validUntil: Instant;
}

/** Signed and not stored. It is 36 characters, which keeps the QR code coarse enough to scan in poor light. */
export function passportToken(sign: Signer, { volunteerCode, validUntil }: PassportClaim): string {
  const content = Buffer.concat([Buffer.alloc(INSTANT_BYTES), Buffer.from(volunteerCode)]);
  content.writeIntBE(validUntil, 0, INSTANT_BYTES);
  return Buffer.concat([sign('passport', content).subarray(0, SIGNATURE_BYTES), content]).toString('base64url');
}

/** Null unless we made exactly this token. It may have run out. */
export function claimOf(sign: Signer, token: string): PassportClaim | null {
  const content = Buffer.from(token, 'base64url').subarray(SIGNATURE_BYTES);
  if (content.length <= INSTANT_BYTES) return null;
  const claim = {
    validUntil: content.readIntBE(0, INSTANT_BYTES),
    volunteerCode: content.subarray(INSTANT_BYTES).toString(),
  };
  return isSameSecret(token, passportToken(sign, claim)) ? claim : null;
}
