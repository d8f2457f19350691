import { addressAt, away, Caller } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

async function textedVolunteer() {
  const story = await startStory();
  const volunteer = await story.volunteer({ addresses: [addressAt(1230)] });
  const alarm = await story.raise({ victimAddressText: 'Café "De Hoek" <2e etage>', requiredCpr: 1 });
  const [sms] = await story.expectSent({ 'sms alarm': [volunteer] });
  const link = sms.text.match(/http\S+$/)![0];

  const read = async () => (await fetch(link)).text();
  const press = async (label: string) => {
    const [, action] = (await read()).match(new RegExp(`method="post" action="([^"]+)">\\s*<button[^>]*>${label}<`))!;
    return (await fetch(new URL(action, link), { method: 'POST', body: new URLSearchParams() })).text();
  };
  return { story, volunteer, alarm, sms, link, read, press };
}

test('the SMS fits one message and opens a page with the address as text, answering nothing', async () => {
  const { story, alarm, sms, read } = await textedVolunteer();

  expect(sms.text).toMatch(/^[ -~]{1,160}$/);
  expect(sms.text).toContain('1.2 km');
  const page = await read();
  expect(page).toContain('Café &quot;De Hoek&quot; &lt;2e etage&gt;');
  expect(page).toContain('travelmode=walking');
  expect(page).not.toContain('<script');
  expect((await story.report(alarm)).recipients[0].response).toBe('none');
});

test('its buttons accept, arrive and cancel, and no call follows', async () => {
  const { story, alarm, press } = await textedVolunteer();

  expect(await press('Accept')).toContain('De Hoek');
  await story.advance(90);
  await press('Arrived');
  expect((await story.report(alarm)).counts).toMatchObject({ acceptedCpr: 1, arrived: 1 });
  expect(await press('Cancel my response')).not.toContain('De Hoek');
  expect((await story.report(alarm)).recipients[0].response).toBe('withdrawn');
});

test('opened after closing, it says that they are no longer needed', async () => {
  const { story, volunteer, alarm, link, read } = await textedVolunteer();
  await story.end(alarm, 'false_alarm');
  await story.expectSent({ 'sms cancel': [volunteer] });

  for (const page of [await read(), await (await fetch(`${link}/accept`, { method: 'POST' })).text()]) {
    expect(page).toMatch(/no longer needed[^]*false alarm/);
    expect(page).not.toMatch(/De Hoek|<button/);
  }
});

test('a nearer volunteer is sent the link again with the cancellation, and can still go', async () => {
  const story = await startStory();
  const neighbour = await story.volunteer({ addresses: [addressAt(50)] });
  const far = await story.volunteer({ fix: away(1900) });
  const alarm = await story.raise({ requiredCpr: 1 });
  await story.expectSent({ 'sms alarm': [neighbour], 'push alarm': [far] });

  await far.answer(alarm, 'accept');

  const [cancellation] = await story.expectSent({ 'sms cancel': [neighbour] });
  const [, link] = cancellation.text.match(/may still go\. (http\S+)$/)!;
  expect(await (await fetch(link)).text()).not.toContain('Testplein 1');
  expect(await (await fetch(`${link}/accept`, { method: 'POST' })).text()).toContain('Testplein 1');
});

test('a link with any character changed opens nothing', async () => {
  const { story, link } = await textedVolunteer();
  const token = link.split('/').at(-1)!;
  const forgeries = [...token].map((char, at) => token.slice(0, at) + (char === 'A' ? 'B' : 'A') + token.slice(at + 1));

  for (const forged of [...forgeries, token.slice(1), 'x', '%00']) {
    const { status, data } = await new Caller(story.url).request<string>('GET', `/a/${forged}`);
    expect([status, data.includes('not valid')]).toEqual([404, true]);
  }
});
