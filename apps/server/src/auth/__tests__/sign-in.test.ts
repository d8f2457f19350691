import { type SignIn } from '@cpr-alert/core';
import { away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

const phone = '+31612345678';

async function signingIn() {
  const story = await startStory({ town: false });
  const ask = (typed = phone) => story.anonymous.request('POST', '/auth/code', { phone: typed });
  const verify = (code: string) => story.anonymous.request<SignIn>('POST', '/auth/verify', { phone, code });
  return { story, ask, verify, code: () => story.lastCode(phone) };
}

test.each(['0612345678', '06-1234 5678', ' +31 (0)6 12345678 ', '0031612345678', '31612345678', '6 12345678'])(
  '%j is the same number',
  async (typed) => {
    const { ask, verify, code } = await signingIn();
    await ask(typed);
    expect(await verify(await code())).toMatchObject({ status: 200, data: { registered: false } });
  }
);

test.each(['061', 'call me', '+999123456789'])('%j is refused as a number', async (typed) => {
  const { ask } = await signingIn();
  expect(await ask(typed)).toMatchObject({ status: 422, data: { error: 'invalid_phone' } });
});

test('a code works once, and for five minutes', async () => {
  const { story, ask, verify, code } = await signingIn();
  await ask();
  await story.advance(299);
  expect((await verify(await code())).status).toBe(200);
  expect((await verify(await code())).status).toBe(401);

  await ask();
  await story.advance(300);
  expect((await verify(await code())).status).toBe(401);
});

test('three wrong codes lock the number for 60 s, and a new code does not reset the count', async () => {
  const { story, ask, verify, code } = await signingIn();
  await ask();
  expect([(await verify('x')).status, (await verify('x')).status]).toEqual([401, 401]);
  await story.advance(30);
  await ask();
  expect(await verify('x')).toMatchObject({ status: 401, data: { error: 'wrong_code', retryAfterS: 60 } });

  await story.advance(59);
  expect(await verify(await code())).toMatchObject({ status: 429, headers: { 'retry-after': '1' } });
  await story.advance(1);
  expect((await verify(await code())).status).toBe(200);
});

test('guesses sent at once get three tries, not more', async () => {
  const { ask, verify } = await signingIn();
  await ask();
  const replies = await Promise.all(Array.from({ length: 20 }, () => verify('x')));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(3);
});

test('a number gets one code in 30 s and five in an hour', async () => {
  const { story, ask } = await signingIn();
  for (let sent = 0; sent < 5; sent++) {
    expect([(await ask()).status, (await ask()).status]).toEqual([204, 429]);
    await story.advance(30);
  }
  expect(await ask()).toMatchObject({ status: 429, data: { retryAfterS: 3450 } });
  await story.advance(3450);
  expect((await ask()).status).toBe(204);
  expect(await story.messages()).toHaveLength(6);
});

test('the store holds no token or code, and a token never lapses', async () => {
  const { story, ask, code } = await signingIn();
  const volunteer = await story.volunteer();
  await ask();
  const { db } = story.server.services;
  const stored = JSON.stringify([
    await db.selectFrom('sessions').selectAll().execute(),
    await db.selectFrom('signInAttempts').select('codeHash').execute(),
  ]);

  expect(stored).not.toContain(volunteer.token);
  expect(stored).not.toContain(await code());
  await story.advance(5 * 365 * 24 * 3600);
  expect((await volunteer.request('GET', '/profile')).status).toBe(200);
});

test('a second sign-in leaves the phone alone until it registers a device of its own', async () => {
  const story = await startStory();
  const phoneInUse = await story.volunteer({ fix: away(100) });
  await story.advance(30);
  await (await story.signIn(phoneInUse.phone)).call('POST', '/auth/sign-out');
  await story.raise();
  await story.expectSent({ 'push alarm': [phoneInUse] });
  await phoneInUse.showPushes();

  await story.advance(30);
  const newPhone = await story.signIn(phoneInUse.phone);
  await phoneInUse.setDevice();
  await newPhone.setDevice();

  expect(await phoneInUse.request('GET', '/profile')).toMatchObject({
    status: 401,
    data: { error: 'signed_in_elsewhere' },
  });
});
