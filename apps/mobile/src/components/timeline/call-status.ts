import { type Call, type RecipientResponse } from '@cpr-alert/core';

import { i18n } from '@/lib/i18n';
import { type Tone } from '@/lib/theme';

const TONES: Record<RecipientResponse, Tone> = {
  none: 'error',
  accepted: 'success',
  declined: 'muted',
  expired: 'warning',
  cancelled_by_system: 'info',
  withdrawn: 'muted',
};

export function responseOf({ response, arrivedAt }: Call): { label: string; tone: Tone } {
  const shown = response === 'accepted' && arrivedAt ? 'arrived' : response;
  return { label: i18n.t(`call.responses.${shown}`), tone: TONES[response] };
}

export function outcomeOf({ state, closeReason }: Call): string {
  return i18n.t(`call.outcomes.${closeReason ?? state}`);
}
