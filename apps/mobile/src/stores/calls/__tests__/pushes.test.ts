import { cutConnections, lose, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { goTo, setUpPhone, track, wait } from '../../../../test/phone';
import { app, enrol, raise, settle } from '../../../../test/world';

setUpPhone();

beforeEach(() => enrol());

const polls = () => requestsTo('GET /push').map(({ query }) => query);

it('adds its call to the Timeline without dropping the older ones', async () => {
  const older = await raise();
  app.calls.answer(older.id, 'decline');
  await goTo('background');
  await wait(2 * 3600, 2 * 3600);
  await track(1);
  const newer = await raise();

  expect(requestsTo('GET /alarms').at(-1)).toMatchObject({ query: 'scope=recent', reply: [{ id: newer.id }] });
  expect(app.calls.data.map(({ id }) => id)).toEqual([newer.id, older.id]);
});

it('is asked for from the first id after a failed poll, as the server may be back from a backup', async () => {
  await raise();
  expect(polls().at(-1)).toMatch(/after=[1-9]/);
  cutConnections();
  await settle();
  expect(polls().at(-1)).toMatch(/after=0/);
});

it('that stays unacknowledged does not make failing polls spin', async () => {
  await goTo('background');
  device.notificationGrant = 'denied';
  await raise();
  expect(requestsTo('POST /push/ack')).toEqual([]);

  const before = polls().length;
  lose('request', /after=[1-9]/);
  cutConnections();
  await settle();
  expect(polls().slice(before)).toEqual([expect.stringMatching(/after=0/), expect.stringMatching(/after=[1-9]/)]);
});
