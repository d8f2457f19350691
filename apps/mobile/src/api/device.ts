import {
  type DeviceInput,
  type LocationReply,
  locationReplySchema,
  type PushMessage,
  pushReplySchema,
  type ReportedFix,
  SECOND_MS,
  toIso,
} from '@cpr-alert/core';

import { learnServerTime } from '@/lib/clock';

import { noContent, request } from './common/client';

/** Android ends a location job after 15 s. */
const BACKGROUND_TIMEOUT_MS = 10 * SECOND_MS;

export function putDevice(data: DeviceInput): Promise<void> {
  return request(noContent, { method: 'PUT', url: '/device', data, timeout: BACKGROUND_TIMEOUT_MS });
}

export function postLocation({ lat, lng, accuracyM, at }: ReportedFix): Promise<LocationReply> {
  const data = { lat, lng, accuracyM, at: toIso(at) };
  return request(locationReplySchema, {
    method: 'POST',
    url: '/device/location',
    data,
    timeout: BACKGROUND_TIMEOUT_MS,
  });
}

export async function getPushes(
  params: { after: number; waitS: number },
  signal?: AbortSignal
): Promise<PushMessage[]> {
  const timeout = params.waitS * SECOND_MS + BACKGROUND_TIMEOUT_MS;
  const askedAt = Date.now();
  const { serverTime, messages } = await request(pushReplySchema, { url: '/push', params, signal, timeout });
  learnServerTime(serverTime, { askedAt, timeout });
  return messages;
}

export function postPushAck(ids: number[]): Promise<void> {
  return request(noContent, { method: 'POST', url: '/push/ack', data: { ids } });
}
