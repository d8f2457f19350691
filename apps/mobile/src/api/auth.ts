import { SECOND_MS, type SignIn, signInSchema } from '@cpr-alert/core';

import { noContent, request, requestWithoutToken } from './common/client';

export function postCodeRequest(phone: string): Promise<void> {
  return requestWithoutToken(noContent, { method: 'POST', url: '/auth/code', data: { phone } });
}

export function postCode(phone: string, code: string): Promise<SignIn> {
  return requestWithoutToken(signInSchema, { method: 'POST', url: '/auth/verify', data: { phone, code } });
}

export function postSignOut(): Promise<void> {
  return request(noContent, { method: 'POST', url: '/auth/sign-out', data: {}, timeout: 5 * SECOND_MS });
}

export function deleteAccount(): Promise<void> {
  return request(noContent, { method: 'DELETE', url: '/account' });
}
