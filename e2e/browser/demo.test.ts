import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { expect } from 'vitest';

import { type Demo } from './support/demo';
import { demoTest as test } from './support/fixtures';
import { addAddress, register, signIn } from './support/forms';
import { type Phone } from './support/phone';
import { type Screen } from './support/screen';

const CHICAGO = { lat: 41.8781, lng: -87.6298 };

/** The demo's steps 1 to 3, with the words that it printed. They end on the Permissions screen. */
async function followInstructions(demo: Demo, phone: Phone): Promise<Screen> {
  const [url = '', number = ''] = await demo.read(/Open (\S+) and sign in as (.+)\n/);
  const [street = '', postcode = '', city = ''] = await demo.read(/with the address (.+), (\d{4} \w\w) (.+)\n/);

  const app = await phone.open(url);
  await signIn(app, number, async () => (await demo.read(/SMS to \S+: .*\b(\d{6})\b/)).join());
  await register(app, format(subMonths(Date.now(), 3), 'dd-MM-yyyy'));
  await addAddress(app, { label: 'Home', street, postcode, city });
  await app.sees(/^Found at/);
  await app.press('Continue');
  await app.press('Available now', 'switch');
  await app.press('Continue');
  await app.sees(app.button('Allow location'));
  return app;
}

/** Playwright cannot answer the browser's question, so the answer comes first, and the app may have noticed it. */
async function pressAllowLocation(app: Screen): Promise<void> {
  await app.button('Allow location').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
}

async function raiseAlarm(demo: Demo): Promise<string> {
  const [command = ''] = await demo.read(/In another terminal.*\n\s+(.+)\n/);
  return demo.paste(command);
}

test('a newcomer in Chicago with a precise location gets a full-screen alarm', async ({ demo, phone }) => {
  const app = await followInstructions(demo, phone);
  await phone.allowLocation(CHICAGO, 20);
  await pressAllowLocation(app);
  await app.sees('While in use');
  await app.press('Finish');
  await app.sees(/^Reachable by your location/);

  expect(await raiseAlarm(demo)).toContain('You were alerted by push.');

  await app.sees('Cardiac arrest nearby', '300 m away', /a demo, not an emergency/);
  await app.press('Accept');
  await app.sees('You are on your way', 'The control room knows');
});

test.for([
  { location: 'coarse', state: 'Approximate only', answer: (phone: Phone) => phone.allowLocation(CHICAGO, 5000) },
  { location: 'refused', state: 'Refused', answer: (phone: Phone) => phone.refuseLocation() },
])('a newcomer in Chicago with a $location location accepts by the link in an SMS', async (way, { demo, phone }) => {
  const app = await followInstructions(demo, phone);
  await way.answer(phone);
  await pressAllowLocation(app);
  await app.sees(app.page.getByRole('group', { name: 'Location' }).filter({ hasText: way.state }));
  await app.press('Finish');
  await app.sees('No calls yet.', 'Alerts by SMS/phone only');

  expect(await raiseAlarm(demo)).toContain('You were alerted by SMS');

  const [link = ''] = await demo.read(/SMS to \S+: CPR ALARM: cardiac arrest 300 m from your address.* (http\S+)\n/);
  const answerPage = await phone.open(link);
  await answerPage.sees('Cardiac arrest near you', '300 m', /a demo, not an emergency/);
  await answerPage.press('Accept');
  await answerPage.sees('You accepted. Go now');

  await phone.skip(15);
  await app.sees('You are on your way', 'The control room knows');
});
