import { type AnswerAction, type Call, callSchema, type CallScope } from '@cpr-alert/core';

import { learnServerTime } from '@/lib/clock';

import { toApiError } from './common/api-error';
import { DEFAULT_TIMEOUT_MS, request } from './common/client';

/** Under the 5 s between two tries of an answer. */
export const ANSWER_TIMEOUT_MS = 4500;

export async function getOwnAlarms(scope: CallScope): Promise<Call[]> {
  const askedAt = Date.now();
  const calls = await request(callSchema.array(), { url: '/alarms', params: { scope } });
  if (calls[0]) learnServerTime(calls[0].serverTime, { askedAt, timeout: DEFAULT_TIMEOUT_MS });
  return calls;
}

/** The call as it stands afterwards, whether the answer was taken or refused. Null if the server has no such call. */
export async function postAnswer(callId: string, action: AnswerAction): Promise<Call | null> {
  const url = `/alarms/${encodeURIComponent(callId)}/respond`;
  try {
    return await request(callSchema, { method: 'POST', url, data: { action }, timeout: ANSWER_TIMEOUT_MS });
  } catch (error) {
    const { reply } = toApiError(error);
    if (reply?.status === 409) return callSchema.parse(reply.body);
    if (reply?.status === 404) return null;
    throw error;
  }
}
