import {
  type Address,
  type AddressInput,
  addressSchema,
  type Availability,
  type AvailabilityInput,
  availabilitySchema,
  MINUTE_MS,
  type PassportToken,
  passportTokenSchema,
  type Photo,
  photoSchema,
  type Profile,
  type ProfileInput,
  profileSchema,
} from '@cpr-alert/core';

import { noContent, request } from './common/client';

export function getProfile(): Promise<Profile> {
  return request(profileSchema, { url: '/profile' });
}

export function putProfile(data: ProfileInput): Promise<Profile> {
  return request(profileSchema, { method: 'PUT', url: '/profile', data });
}

export function getPhoto(): Promise<Photo> {
  return request(photoSchema, { url: '/profile/photo' });
}

export function putPhoto(data: Photo): Promise<Profile> {
  return request(profileSchema, { method: 'PUT', url: '/profile/photo', data, timeout: MINUTE_MS });
}

export function deletePhoto(): Promise<Profile> {
  return request(profileSchema, { method: 'DELETE', url: '/profile/photo' });
}

export function getAvailability(): Promise<Availability> {
  return request(availabilitySchema, { url: '/availability' });
}

export function putAvailability(data: AvailabilityInput): Promise<Availability> {
  return request(availabilitySchema, { method: 'PUT', url: '/availability', data });
}

export function getAddresses(): Promise<Address[]> {
  return request(addressSchema.array(), { url: '/addresses' });
}

export function postAddress(data: AddressInput): Promise<Address> {
  return request(addressSchema, { method: 'POST', url: '/addresses', data });
}

export function putAddress(id: string, data: AddressInput): Promise<Address> {
  return request(addressSchema, { method: 'PUT', url: `/addresses/${encodeURIComponent(id)}`, data });
}

export function deleteAddress(id: string): Promise<void> {
  return request(noContent, { method: 'DELETE', url: `/addresses/${encodeURIComponent(id)}` });
}

export function getPassportToken(): Promise<PassportToken> {
  return request(passportTokenSchema, { url: '/passport-token' });
}
