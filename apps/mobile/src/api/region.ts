import {
  type Area,
  areaSchema,
  distanceM,
  type FaqItem,
  faqItemSchema,
  type NearbyAed,
  nearbyAedSchema,
  type Position,
} from '@cpr-alert/core';

import { request } from './common/client';

/** Nearest first. The server hears the place only to about a kilometre, so the distances are worked out here. */
export async function getAeds(origin: Position): Promise<NearbyAed[]> {
  const params = { lat: origin.lat.toFixed(2), lng: origin.lng.toFixed(2) };
  const aeds = await request(nearbyAedSchema.array(), { url: '/aeds', params });
  return aeds
    .map((aed) => ({ ...aed, distanceM: Math.round(distanceM(origin, aed)) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

export function getArea(): Promise<Area> {
  return request(areaSchema, { url: '/area' });
}

export function getFaq(): Promise<FaqItem[]> {
  return request(faqItemSchema.array(), { url: '/faq' });
}
