import { MAX_PHOTO_BYTES, type Profile } from '@cpr-alert/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

import { download, noisyPicture, plainPicture, upload } from './pictures';

const start = async () => (await startStory({ town: false })).volunteer();

describe('the passport photo', () => {
  it('is kept small and upright, without metadata', async () => {
    const volunteer = await start();
    const picture = await plainPicture(4000, 3000)
      .withExif({ IFD0: { Model: 'Secret camera' }, IFD3: { GPSLatitude: '52/1 6/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(picture.includes('Secret camera')).toBe(true);
    await upload(volunteer, picture);

    const kept = await download(volunteer);
    const { format, width, height, exif, icc, xmp, orientation } = await sharp(kept).metadata();
    expect({ format, width, height, exif, icc, xmp, orientation }).toEqual({ format: 'jpeg', width: 384, height: 512 });
    expect(kept.includes('Secret camera')).toBe(false);
  });

  it('can be set, replaced and removed, under a new path each time', async () => {
    const volunteer = await start();
    expect((await volunteer.request('GET', '/profile/photo')).status).toBe(404);

    const first = await upload(volunteer, await plainPicture(30, 30).png().toBuffer());
    const second = await upload(volunteer, await plainPicture(40, 40).webp().toBuffer());
    expect([first.status, second.status]).toEqual([200, 200]);
    expect(second.data.photoPath).not.toBe(first.data.photoPath);
    expect((await volunteer.request('GET', second.data.photoPath ?? '')).status).toBe(200);
    expect(await sharp(await download(volunteer)).metadata()).toMatchObject({ format: 'jpeg', width: 40 });

    expect(await volunteer.call<Profile>('DELETE', '/profile/photo')).toMatchObject({ photoPath: null });
    expect((await volunteer.request('GET', '/profile/photo')).status).toBe(404);
  });

  it('is given to its owner alone', async () => {
    const story = await startStory({ town: false });
    const { data } = await upload(await story.volunteer(), await plainPicture(30, 30).png().toBuffer());
    const other = await story.volunteer();
    expect((await story.anonymous.request('GET', data.photoPath ?? '')).status).toBe(401);
    expect((await other.request('GET', data.photoPath ?? '')).status).toBe(404);
  });

  it.each([
    ['text', () => Buffer.from('Not a picture'), 422, 'unreadable_photo'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'unreadable_photo',
    ],
    ['a GIF', () => plainPicture(9, 9).gif().toBuffer(), 422, 'unreadable_photo'],
    ['half a JPEG', async () => (await noisyPicture(300).jpeg().toBuffer()).subarray(0, 9000), 422, 'unreadable_photo'],
    ['a byte too many', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, 'photo_too_large'],
    ['too many pixels', () => plainPicture(8100, 8000).png().toBuffer(), 413, 'photo_too_large'],
  ])('stays when %s is refused', async (_, make, status, error) => {
    const volunteer = await start();
    await upload(volunteer, await plainPicture(30, 30).png().toBuffer());
    const before = await download(volunteer);

    expect(await upload(volunteer, await make())).toMatchObject({ status, data: { error } });
    expect(await download(volunteer)).toEqual(before);
  });

  it('may take the full size limit', async () => {
    const volunteer = await start();
    const padded = Buffer.concat([await plainPicture(30, 30).jpeg().toBuffer()], MAX_PHOTO_BYTES);
    expect((await upload(volunteer, padded)).status).toBe(200);
  });

  it('names the cause when the upload is not base64', async () => {
    const reply = await (await start()).request('PUT', '/profile/photo', { base64: '???' });
    expect(reply).toMatchObject({ status: 422, data: { error: 'unreadable_photo' } });
  });
});
