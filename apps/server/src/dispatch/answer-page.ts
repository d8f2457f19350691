import { type AnswerAction, type Call, walkingRouteUrl } from '@cpr-alert/core';

import { type Html, html } from '@/http/page';

import { NEARER_MAY_GO, spokenDistance, whyNotNeeded } from './wording';

const LABELS: Record<AnswerAction, string> = {
  accept: 'Accept',
  decline: 'Decline',
  arrive: 'Arrived',
  withdraw: 'Cancel my response',
};

interface Situation {
  readonly title: string;
  readonly tone?: 'urgent' | 'good';
  readonly note?: string;
  readonly actions: AnswerAction[];
}

function situationOf({ response, state, canAccept, arrivedAt, closeReason, cancelReason }: Call): Situation {
  if (response === 'none') return { title: 'Cardiac arrest near you', tone: 'urgent', actions: ['accept', 'decline'] };
  if (canAccept) {
    const note = response === 'expired' ? 'The time to answer has passed, but help is still needed.' : NEARER_MAY_GO;
    return { title: 'You can still go', tone: 'urgent', note, actions: ['accept'] };
  }
  if (state === 'closed' || response === 'cancelled_by_system') {
    return { title: 'You are no longer needed', note: whyNotNeeded(closeReason, cancelReason), actions: [] };
  }
  if (response === 'accepted') {
    const note = '30 compressions, then 2 breaths. Push hard, 100 to 120 times a minute.';
    return arrivedAt
      ? { title: 'You are on scene', tone: 'good', note, actions: ['withdraw'] }
      : { title: 'You accepted. Go now', tone: 'urgent', note, actions: ['arrive', 'withdraw'] };
  }
  const title = {
    declined: 'You declined',
    withdrawn: 'You cancelled your response',
    expired: 'You missed this alarm',
  };
  return { title: title[response], actions: [] };
}

function sceneOf({ task, distanceM, victimAddressText, victimLat, victimLng, aed }: Call): Html | null {
  if (victimLat === undefined || victimLng === undefined) return null;
  const aedText =
    aed && ([aed.locationDescription, aed.accessNotes].filter(Boolean).join('\n') || 'See the walking route');
  return html`<dl>
      <dt>Your task</dt>
      <dd>${task === 'aed' ? 'Fetch an AED, then go to the victim' : 'Go to the victim and give CPR'}</dd>
      ${
        aedText &&
        html`<dt>AED</dt>
          <dd>${aedText}</dd>`
      }
      <dt>Address</dt>
      <dd>${victimAddressText}</dd>
      <dt>Distance</dt>
      <dd>${spokenDistance(distanceM)}</dd>
    </dl>
    <a class="button" href="${walkingRouteUrl({ lat: victimLat, lng: victimLng }, aed)}">Walking route</a>`;
}

/** Each answer is a POST, because messaging apps open links to preview them. */
export function answerPage(call: Call, pagePath: string): Html {
  const { title, tone, note, actions } = situationOf(call);
  const buttons = actions.map(
    (action) =>
      html`<form method="post" action="${pagePath}/${action}">
        <button class="${(action === 'accept' || action === 'arrive') && 'good'}">${LABELS[action]}</button>
      </form>`
  );
  return html`<h1 class="${tone}">${title}</h1>
    ${sceneOf(call)} ${note && html`<p>${note}</p>`} ${buttons}`;
}

export function noticePage(title: string, note: string): Html {
  return html`<h1>${title}</h1>
    <p>${note}</p>`;
}
