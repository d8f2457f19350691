import { MAX_PHOTO_BYTES, SECOND_MS } from '@cpr-alert/core';
import PQueue from 'p-queue';

import { HttpError, tooManyRequests } from '@/http/errors';

const MOST_MEGAPIXELS = 64;
const LONGEST_SIDE_PX = 512;
const MOST_WAITING = 20;
const BUSY_RETRY_MS = 5 * SECOND_MS;
const DECODERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

/** One at a time, so that photos never take the processor or the thread pool from an alarm. */
const queue = new PQueue({ concurrency: 1 });

export function photoTooLarge(): HttpError {
  const limits = `${MAX_PHOTO_BYTES / 1024 ** 2} MB and ${MOST_MEGAPIXELS} megapixels`;
  return new HttpError(413, 'photo_too_large', `A photo can be ${limits} at most. Choose a smaller one.`);
}

function refuseAsUnreadable(): never {
  throw new HttpError(422, 'unreadable_photo', 'That is not a whole JPEG, PNG or WebP picture. Choose another.');
}

async function encode(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // No other decoder gets to see an upload, not even its header.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });

  // Some phones write JPEGs that decode well but with warnings.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > MOST_MEGAPIXELS * 1e6) throw photoTooLarge();
  return image
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);
}

/** A small, upright JPEG of the upload's pixels alone: its place, time and camera are left behind. */
export async function toPortrait(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseAsUnreadable();
  if (upload.length > MAX_PHOTO_BYTES) throw photoTooLarge();
  if (queue.size >= MOST_WAITING) throw tooManyRequests('rate_limited', 'Too many photos at once.', BUSY_RETRY_MS);
  return queue.add(() => encode(upload));
}
