import { answerToken, answerUrl } from '@/dispatch/answer-link';
import { NEARER_MAY_GO, spokenDistance, whyNotNeeded } from '@/dispatch/wording';
import { type Services } from '@/services';

import { type Claimed } from './claims';

const VOICE_TEXT = 'This is CPR Alert. Someone near you is in cardiac arrest. Open the text message or the app now.';

/** Worded when it is sent, so that a retry says what is true by then. No text holds the victim's whereabouts. */
export function textOf({ sign, publicUrl, clock }: Services, message: Claimed): string {
  const { kind, channel, closeReason } = message;
  if (channel === 'voice') return VOICE_TEXT;
  const withLink = (text: string): string =>
    channel === 'push' ? text : `${text} ${answerUrl(publicUrl(), answerToken(sign, message))}`;

  if (kind === 'alarm') {
    const from = message.locatedBy === 'fix' ? 'you' : 'your address';
    return withLink(`CPR ALARM: cardiac arrest ${spokenDistance(message.distanceM)} from ${from}. Can you go?`);
  }
  if (closeReason === null && clock.now() < message.mayGoUntil) return withLink(`CPR Alert: ${NEARER_MAY_GO}`);
  return `CPR Alert: you are no longer needed. ${whyNotNeeded(closeReason, message.cancelReason)}`;
}
