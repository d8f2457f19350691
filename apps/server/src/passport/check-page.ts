import { type CalendarDate, certificateValidThrough, type Profile } from '@cpr-alert/core';

import { type Html, html } from '@/http/page';

export interface Holder extends Profile {
  /** A JPEG in base64. */
  readonly photo: string | null;
}

const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function spelled(date: CalendarDate): string {
  return longDate.format(new Date(date));
}

export function notValidPage(why: string): Html {
  return html`<h1 class="urgent">Passport not valid</h1>
    <p>${why}</p>`;
}

export function checkPage(holder: Holder | undefined, today: CalendarDate): Html {
  if (!holder?.cprCertDate) return notValidPage('This code does not belong to a registered volunteer.');

  const { firstName, lastName, volunteerCode, cprCertDate, photo } = holder;
  const lastDay = certificateValidThrough(cprCertDate);
  const isCertified = today <= lastDay;
  const verdict = isCertified
    ? html`<h1 class="good">Valid CPR volunteer</h1>`
    : notValidPage("This volunteer's CPR certificate has expired.");
  return html`${verdict} ${photo && html`<img alt="The volunteer's photo" src="data:image/jpeg;base64,${photo}" />`}
    <dl>
      <dt>Name</dt>
      <dd>${firstName} ${lastName}</dd>
      <dt>Volunteer ID</dt>
      <dd>${volunteerCode}</dd>
      <dt>CPR certificate</dt>
      <dd>${spelled(cprCertDate)}</dd>
      <dt>${isCertified ? 'Valid through' : 'Expired after'}</dt>
      <dd>${spelled(lastDay)}</dd>
    </dl>`;
}
