// The server, the browser and the camera behind screenshots.ts.

import path from 'node:path';

import { away, REPOSITORY_ROOT, ServerProcess } from '@cpr-alert/testing';
import sharp from 'sharp';

import { launchChromium } from '../e2e/browser/support/chromium';

export const ALL = path.join(REPOSITORY_ROOT, 'test-results/screenshots');
const FOR_README = ['incoming-cpr', 'active-aed', 'timeline', 'aeds', 'passport'];
const HERE = away(450);
/** Long enough for a sheet to fade in and a map to draw. */
const SETTLE_MS = 700;

export const server = await ServerProcess.startWithTown();
export const browser = await launchChromium();
export const context = await browser.newContext({
  viewport: { width: 360, height: 740 },
  deviceScaleFactor: 2,
  timezoneId: 'Europe/Amsterdam',
  geolocation: { latitude: HERE.lat, longitude: HERE.lng, accuracy: 15 },
});
export const page = await context.newPage();
page.setDefaultTimeout(20_000);
page.on('pageerror', (error) => {
  console.error(error);
  process.exitCode = 1;
});

let taken = 0;

/** Waits for the text, and scrolls to it. */
export async function shoot(name: string, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  const number = String(++taken).padStart(2, '0');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const picture = await page.screenshot({ path: path.join(ALL, `${colorScheme}-${number}-${name}.png`) });
    if (colorScheme === 'light' && FOR_README.includes(name)) {
      await sharp(picture)
        .resize(480)
        .png({ palette: true })
        .toFile(path.join(REPOSITORY_ROOT, `docs/images/${name}.png`));
    }
  }
}

export const press = (
  name: string | RegExp,
  role: 'button' | 'tab' | 'checkbox' | 'switch' = 'button'
): Promise<void> => page.getByRole(role, { name, exact: true }).first().click();

export async function fill(fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await page.getByRole('textbox', { name, exact: true }).fill(text);
}
