import jsQR from 'jsqr';
import { type Locator } from 'playwright-core';
import sharp from 'sharp';
import { expect, vi } from 'vitest';

import { test } from './support/fixtures';
import { PATIENCE_MS, type Screen } from './support/screen';

const ROBIN = { profile: { firstName: 'Robin', lastName: 'Example' } };

/** Reads the QR code from the screen's pixels, as a camera would. */
function scan(app: Screen): Promise<string> {
  return vi.waitFor(async () => {
    const picture = await app.page.getByRole('img', { name: 'Passport QR code' }).screenshot();
    const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
    if (!code) throw new Error('The QR code cannot be read.');
    return code.data;
  }, PATIENCE_MS);
}

async function isGreen(photo: Locator): Promise<boolean> {
  const { r, g, b } = (await sharp(await photo.screenshot()).stats()).dominant;
  return g > 200 && r < 50 && b < 50;
}

test("the passport's QR code opens the check page, and an old one is not valid", async ({ world, phone }) => {
  const app = await world.signedIn(ROBIN);
  await app.press('Passport', 'tab');

  const first = await scan(app);
  const check = await phone.open(first);
  await check.sees('Valid CPR volunteer', 'Robin Example', world.me.volunteerCode);

  await world.pass(120);
  await check.page.reload();
  await check.sees('Passport not valid');
  await check.doesNotSee('Robin Example');

  await expect.poll(() => scan(app), { timeout: PATIENCE_MS }).not.toBe(first);
  await check.page.goto(await scan(app));
  await check.sees('Valid CPR volunteer');
});

test('a chosen photo shows on the passport and on the check page, until it is removed', async ({ world, phone }) => {
  const app = await world.signedIn(ROBIN);
  await app.press('Passport', 'tab');
  const buffer = await sharp({ create: { width: 3000, height: 4000, channels: 3, background: '#00ff00' } })
    .jpeg()
    .toBuffer();

  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose photo')]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });

  const onPassport = app.page.getByRole('img', { name: 'Your photo' });
  await app.sees(onPassport);
  await expect.poll(() => isGreen(onPassport), { timeout: PATIENCE_MS }).toBe(true);
  const check = await phone.open(await scan(app));
  const onCheckPage = check.page.getByRole('img', { name: "The volunteer's photo" });
  expect(await isGreen(onCheckPage)).toBe(true);

  await app.press('Remove photo');
  await app.doesNotSee(onPassport);
  await check.page.reload();
  await check.sees('Valid CPR volunteer');
  await check.doesNotSee(onCheckPage);
});
