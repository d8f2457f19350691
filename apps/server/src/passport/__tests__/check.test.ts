import { type PassportToken, type Profile } from '@cpr-alert/core';
import { type TestVolunteer } from '@cpr-alert/testing';
import { describe, expect, it } from 'vitest';

import { startStory, type Story } from '@/__tests__/harness/story';

import { download, plainPicture, upload } from './pictures';

const NAME = { firstName: 'Zoë', lastName: 'Voorbeeld' };

const tokenOf = (volunteer: TestVolunteer) => volunteer.call<PassportToken>('GET', '/passport-token');
const scan = async (story: Story, code: string) =>
  (await story.anonymous.request<string>('GET', `/check/${code}`)).data;

async function start(cprCertDate = '2026-03-14') {
  const story = await startStory({ town: false, settings: { publicUrl: 'https://cpr.example' } });
  const volunteer = await story.volunteer({ profile: { ...NAME, cprCertDate } });
  await upload(volunteer, await plainPicture(30, 30).png().toBuffer());
  const { volunteerCode } = await volunteer.call<Profile>('GET', '/profile');
  const expectBareRefusal = (page: string) => {
    expect(page).toContain('not valid');
    for (const personal of [NAME.lastName, volunteerCode, '<img']) expect(page).not.toContain(personal);
  };
  return { story, volunteer, volunteerCode, expectBareRefusal };
}

describe('the passport check', () => {
  it('shows who holds the passport and that it is valid', async () => {
    const { story, volunteer, volunteerCode } = await start();
    const token = await tokenOf(volunteer);
    expect(token).toEqual({
      volunteerId: volunteer.id,
      code: expect.stringMatching(/^[\w-]{36}$/),
      validUntil: '2027-01-06T11:02:00.000Z',
      url: `https://cpr.example/check/${token.code}`,
    });

    const page = await scan(story, token.code);
    const photo = `data:image/jpeg;base64,${(await download(volunteer)).toString('base64')}`;
    for (const shown of [
      'Valid CPR volunteer',
      'Zoë Voorbeeld',
      volunteerCode,
      '14 March 2026',
      '14 March 2028',
      photo,
    ]) {
      expect(page).toContain(shown);
    }
    expect(page).not.toContain('not valid');
    expect(page).not.toContain(volunteer.phone);
  });

  it('honours a code for 120 s, also after the next was made', async () => {
    const { story, volunteer, expectBareRefusal } = await start();
    const first = await tokenOf(volunteer);
    await story.advance(60);
    const second = await tokenOf(volunteer);
    await story.advance(59.999);
    expect(await scan(story, first.code)).toContain('Valid CPR volunteer');
    await story.advance(0.001);
    expectBareRefusal(await scan(story, first.code));
    expect(await scan(story, second.code)).toContain('Valid CPR volunteer');
  });

  it('refuses a code that is changed anywhere, cut, padded or from another server', async () => {
    const { story, volunteer, expectBareRefusal } = await start();
    const { code } = await tokenOf(volunteer);
    const changed = [...code].map((char, at) => code.slice(0, at) + (char === 'A' ? 'B' : 'A') + code.slice(at + 1));
    const foreign = await tokenOf((await start()).volunteer);
    for (const altered of [
      ...changed,
      code.slice(0, -1),
      code.slice(0, 20),
      '',
      `${code}A`,
      code.repeat(9),
      '%00',
      foreign.code,
    ]) {
      expectBareRefusal(await scan(story, altered));
    }
  });

  it('is not valid from local midnight after the last day of the certificate', async () => {
    const { story, volunteer } = await start('2025-01-06');
    await story.setClock('2027-01-06T22:59:30Z');
    const { code } = await tokenOf(volunteer);
    expect(await scan(story, code)).toContain('Valid CPR volunteer');
    await story.advance(30);
    expect(await scan(story, code)).toMatch(/not valid[^]*certificate has expired[^]*Voorbeeld/);
  });

  it('stays valid during a pause', async () => {
    const { story, volunteer } = await start();
    await volunteer.setAvailability({ pausedUntil: '2027-02-01' });
    expect(await scan(story, (await tokenOf(volunteer)).code)).toContain('Valid CPR volunteer');
  });

  it('is not valid before registration or after deletion', async () => {
    const { story, volunteer, expectBareRefusal } = await start();
    expectBareRefusal(await scan(story, (await tokenOf(await story.signIn())).code));

    const { code } = await tokenOf(volunteer);
    await volunteer.call('DELETE', '/account');
    expectBareRefusal(await scan(story, code));
  });

  it('shows a name as text', async () => {
    const story = await startStory({ town: false });
    const volunteer = await story.volunteer({ profile: { lastName: '<b>O\'Neil & "Co"' } });
    expect(await scan(story, (await tokenOf(volunteer)).code)).toContain('&lt;b&gt;O&#39;Neil &amp; &quot;Co&quot;');
  });
});
