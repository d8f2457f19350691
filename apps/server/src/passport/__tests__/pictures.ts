import { type Photo, type Profile } from '@cpr-alert/core';
import { type TestVolunteer } from '@cpr-alert/testing';
import sharp from 'sharp';

export function plainPicture(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** No stretch of its bytes occurs anywhere else. */
export function noisyPicture(side: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: side, height: side, channels: 3, background: 'black', noise } });
}

export function upload(volunteer: TestVolunteer, picture: Buffer) {
  return volunteer.request<Profile>('PUT', '/profile/photo', { base64: picture.toString('base64') });
}

export async function download(volunteer: TestVolunteer) {
  return Buffer.from((await volunteer.call<Photo>('GET', '/profile/photo')).base64, 'base64');
}
