import { addressAt, away, Caller } from '@cpr-alert/testing';
import sharp from 'sharp';

import { holdReply, requestsTo } from '../../../../test/device/radio';
import { device } from '../../../../test/device/state';
import { goOffline, goOnline, launch, setUpPhone, START, wait } from '../../../../test/phone';
import { app, enrol, raise, settle, world } from '../../../../test/world';

setUpPhone();

async function picture() {
  const create = { width: 64, height: 64, channels: 3, background: 'teal' } as const;
  return (await sharp({ create }).jpeg().toBuffer()).toString('base64');
}

it('opens the passport, FAQ, AEDs and Timeline after a cold start without network, each with its time', async () => {
  const { lat, lng } = away(1400);
  await world.server.importText('aeds', 'aeds.csv', `lat,lng,name\n${lat},${lng},Made-up library`);
  const { volunteerCode } = await enrol();
  device.photoToPick = await picture();
  await app.photo.choose('gallery');
  app.calls.answer((await raise()).id, 'decline');
  await settle();

  await goOffline();
  device.position = null;
  await wait(3600, 3600);
  await launch();
  await Promise.all([app.faq.refresh(), app.aeds.refresh()]);

  const stale = { fetchedAt: START, error: { code: 'network' }, isLoading: false };
  expect(app.profile).toMatchObject({ ...stale, data: { volunteerCode } });
  expect(app.photo.data.uri).toBe(`data:image/jpeg;base64,${device.photoToPick}`);
  expect(app.faq).toMatchObject({
    ...stale,
    data: expect.arrayContaining([expect.objectContaining({ answer: expect.any(String) })]),
  });
  expect(app.aeds).toMatchObject({ ...stale, data: { origin: { source: 'position' }, aeds: [{ distanceM: 100 }] } });
  expect(app.calls).toMatchObject({ ...stale, data: [{ response: 'declined' }] });
});

it('looks for AEDs around the first address when there is no position', async () => {
  device.locationGrant = 'denied';
  await enrol();
  expect(app.aeds.data).toEqual({ origin: null, aeds: [] });

  const { lat, lng } = await app.addresses.add(addressAt(800));
  await app.aeds.refresh();
  expect(app.aeds.data.origin).toEqual({ lat, lng, source: 'address' });
});

it('sends no position for AEDs unasked while off duty, and a rounded one when asked', async () => {
  const rounded = ({ lat, lng }) => `lat=${lat.toFixed(2)}&lng=${lng.toFixed(2)}`;
  const queries = () => requestsTo('GET /aeds').map(({ query }) => query);
  device.position = away(5000);
  const rows = [5100, 4800, 5300].map((metres) => `${away(metres).lat},${away(metres).lng},Made-up ${metres}`);
  await world.server.importText('aeds', 'aeds.csv', ['lat,lng,name', ...rows].join('\n'));
  await enrol({ availability: { availableNow: false }, addresses: [addressAt(100)] });
  await launch();
  expect(queries()).toEqual([rounded(app.addresses.data[0])]);

  await app.aeds.refresh();
  expect(queries().slice(1)).toEqual([rounded(away(5000))]);
  expect(app.aeds.data.aeds.map(({ distanceM }) => distanceM)).toEqual([100, 200, 300]);
});

it('fetches the photo on a phone that lacks it, and drops it when it is removed', async () => {
  await enrol();
  await app.photo.choose('camera');
  expect(app.profile.data.photoPath).toBeNull();
  device.photoToPick = await picture();
  await app.photo.choose('camera');

  device.storage.get('account')!.values.delete('photo');
  await launch();
  expect(app.photo.data.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  await app.photo.remove();
  expect([app.photo.data.uri, app.profile.data.photoPath]).toEqual([null, null]);
});

it('keeps the list of addresses true through a refusal, an edit, a removal and a slow refresh', async () => {
  await enrol({ addresses: [addressAt(100)] });
  await expect(app.addresses.add({ ...addressAt(200), postcode: '1000 AA' })).rejects.toMatchObject({
    code: 'unknown_postcode',
  });

  const list = holdReply('GET /addresses');
  const refreshed = app.addresses.refresh();
  await list.isHeld;
  const added = await app.addresses.add(addressAt(200));
  await app.addresses.update(added.id, addressAt(300));
  await app.addresses.remove(app.addresses.data[0].id);
  list.release();
  await refreshed;
  expect(app.addresses).toMatchObject({ isLoading: false, data: [{ street: 'Testlaan 30' }] });
});

it('loses neither of two quick changes to the availability', async () => {
  await enrol();
  await Promise.all([
    app.availability.save({ availableNow: false }),
    app.availability.save({ pausedUntil: '2027-03-05' }),
  ]);
  await app.availability.refresh();
  expect(app.availability.data).toMatchObject({ availableNow: false, pausedUntil: '2027-03-05' });
});

it("renews the passport's QR code every 60 s, and has none offline", async () => {
  await enrol();
  const stop = app.passport.keepFresh();
  await settle();
  const first = app.passport.qrUrl;
  await wait(59, 59);
  expect(app.passport.qrUrl).toBe(first);
  await wait(1);
  expect(app.passport.qrUrl).not.toBe(first);
  expect(await new Caller(world.server.url).call('GET', new URL(app.passport.qrUrl).pathname)).toContain(
    'Test Volunteer'
  );

  await goOffline();
  expect(app.passport.qrUrl).toBeNull();
  await goOnline();
  expect(app.passport.qrUrl).not.toBeNull();
  stop();
});
