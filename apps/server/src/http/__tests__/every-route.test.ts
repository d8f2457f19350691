import { addressAt, away, Caller } from '@cpr-alert/testing';
import { type Method } from 'axios';
import { expect, test } from 'vitest';

import { startStory, type Story } from '@/__tests__/harness/story';

interface Operation {
  security?: Record<string, []>[];
  requestBody?: object;
}

/** From the OpenAPI document, so that a new route is covered without being listed here. */
async function routesOf(story: Story) {
  const { paths } = await story.anonymous.call<{ paths: Record<string, Record<string, Operation>> }>(
    'GET',
    '/openapi.json'
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security, requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method as Method,
      path,
      guard: Object.keys(security?.[0] ?? {})[0],
      takesBody: Boolean(requestBody),
    }))
  );
}

test('only the routes that are meant to be open are', async () => {
  const story = await startStory();
  const open = (await routesOf(story)).filter(({ guard, path }) => !guard && !path.startsWith('/test/'));
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /a/{token}',
    'GET /check/{token}',
    'GET /health',
    'POST /a/{token}/{action}',
    'POST /auth/code',
    'POST /auth/verify',
  ]);
});

test('no guarded route opens with no token, a wrong one, or that of the other side', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer();
  const guarded = (await routesOf(story)).filter(({ guard }) => guard);
  expect(guarded.filter(({ guard }) => guard === 'dispatchKey')).toHaveLength(3);

  for (const { name, method, path, guard } of guarded) {
    for (const caller of [
      story.anonymous,
      new Caller(story.url, 'wrong'),
      guard === 'session' ? story.controlRoom : volunteer,
    ]) {
      const { status, data } = await caller.request<{ error: string }>(method, path.replace('{id}', 'x'));
      expect([name, status, data.error]).toEqual([name, 401, 'unauthorized']);
    }
  }
});

const ODD_VALUES = [
  undefined,
  null,
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
].concat([
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  5e-324,
  true,
  [],
  [null],
  [2 ** 53 - 1],
  {},
] as never[]);

test('no odd value in any field of any body gives a 500', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ fix: away(100) });
  const alarm = await story.raise();
  const validBodies: Record<string, object> = {
    'POST /auth/code': { phone: '0612345678' },
    'POST /auth/verify': { phone: '0612345678', code: '123456' },
    'PUT /profile': story.profile(),
    'PUT /profile/photo': { base64: 'AAAA' },
    'PUT /availability': { blocks: [], availableNow: true, pausedUntil: null },
    'PUT /device': { platform: 'ios', pushToken: 'token', locationMode: 'precise', notificationsAllowed: true },
    'POST /addresses': addressAt(100),
    'PUT /addresses/{id}': addressAt(100),
    'POST /device/location': { ...away(100), accuracyM: 5, at: '2027-01-06T11:00:00Z' },
    'POST /push/ack': { ids: [] },
    'POST /alarms/{id}/respond': { action: 'decline' },
    'POST /dispatch/alarms': story.incident({ requiredCpr: 3, requiredAed: 1 }),
    'POST /dispatch/alarms/{id}/end': { reason: 'false_alarm' },
  };
  const routes = (await routesOf(story)).filter(({ takesBody, path }) => takesBody && !path.startsWith('/test/'));
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(validBodies).sort());

  const failures = [];
  for (const { name, method, path, guard } of routes) {
    const valid = validBodies[name];
    const variants = Object.keys(valid).flatMap((field) => ODD_VALUES.map((value) => ({ ...valid, [field]: value })));
    for (const [index, body] of [
      ...variants,
      undefined,
      '{',
      'null',
      '[]',
      '{"__proto__":{}}',
      '['.repeat(30_000),
    ].entries()) {
      const caller = guard === 'dispatchKey' ? story.controlRoom : volunteer;
      const unique = name === 'POST /dispatch/alarms' && index >= ODD_VALUES.length && typeof body === 'object';
      const { status, data } = await caller.request<object>(
        method,
        path.replace('{id}', alarm.id),
        unique ? { ...body, incidentId: `${index}` } : body
      );
      if (status >= 500 || (status >= 400 && !('error' in data && 'message' in data)))
        failures.push([name, body, status]);
    }
  }

  expect(failures).toEqual([]);
  await story.takeMessages();
});

test('no odd id or query gives a 500', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer();
  const paths = [
    '/alarms/%00',
    '/alarms/%ff',
    `/alarms/${'x'.repeat(500)}`,
    '/push?after=1e30&waitS=0',
    '/push?waitS=x',
    '/aeds?lat=91&lng=0',
    '/aeds',
    '/nowhere',
  ];

  for (const path of paths) {
    const { status, data } = await volunteer.request<object>('GET', path);
    expect([path, Math.floor(status / 100), Object.keys(data)]).toEqual([path, 4, ['error', 'message']]);
  }
});

test('a body past the limit is refused as too large', async () => {
  const story = await startStory();
  const reply = await story.controlRoom.request(
    'POST',
    '/dispatch/alarms',
    story.incident({ victimAddressText: 'x'.repeat(70_000) })
  );
  expect(reply).toMatchObject({ status: 413, data: { error: 'too_large' } });
});

test('health names the stand-ins and an empty gazetteer', async () => {
  const story = await startStory({ town: false });
  expect(await story.anonymous.call('GET', '/health')).toEqual({
    status: 'ok',
    standInChannels: ['push', 'sms', 'voice'],
    gazetteer: 'empty',
  });
});
