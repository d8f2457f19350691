import { isSameSecret, type Signer } from '@/db/secrets';

const SIGNATURE_BYTES = 12;

export interface LinkHolder {
  readonly alarmId: string;
  readonly volunteerId: string;
}

/** Signed and not stored, and packed tightly so that an alarm fits one SMS. Both ids are uuids. */
export function answerToken(sign: Signer, { alarmId, volunteerId }: LinkHolder): string {
  const ids = Buffer.from((alarmId + volunteerId).replaceAll('-', ''), 'hex');
  return Buffer.concat([sign('answer-link', ids).subarray(0, SIGNATURE_BYTES), ids]).toString('base64url');
}

export function holderOf(sign: Signer, token: string): LinkHolder | null {
  const ids = Buffer.from(token, 'base64url').subarray(SIGNATURE_BYTES).toString('hex');
  const toUuid = (hex: string): string => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const holder = { alarmId: toUuid(ids.slice(0, 32)), volunteerId: toUuid(ids.slice(32)) };
  return isSameSecret(token, answerToken(sign, holder)) ? holder : null;
}

export function answerUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/a/${token}`;
}
