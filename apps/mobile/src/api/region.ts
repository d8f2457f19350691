import {
  type Area,
  areaSchema,
  type FaqItem,
  faqItemSchema,
  type NearbyAed,
  nearbyAedSchema,
  type Position,
} from '@cpr-alert/core';

import { request } from './common/client';

export function getAeds({ lat, lng }: Position): Promise<NearbyAed[]> {
  return request(nearbyAedSchema.array(), { url: '/aeds', params: { lat, lng } });
}

export function getArea(): Promise<Area> {
  return request(areaSchema, { url: '/area' });
}

export function getFaq(): Promise<FaqItem[]> {
  return request(faqItemSchema.array(), { url: '/faq' });
}
