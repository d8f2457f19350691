import { type CancelReason, type CloseReason } from '@cpr-alert/core';

const CLOSE_REASONS: Record<CloseReason, string> = {
  ambulance_on_scene: 'The ambulance is on scene.',
  false_alarm: 'It was a false alarm.',
  unsafe_scene: 'The scene is unsafe. Stay away.',
  location_corrected: 'The location was wrong and has been corrected.',
  timed_out: 'The alarm ended after 45 minutes.',
};

const CANCEL_REASONS: Record<CancelReason, string> = {
  filled: 'Enough volunteers are on their way.',
  accepted_other_alarm: 'You accepted another alarm.',
  closed: 'The alarm has ended.',
};

export const NEARER_MAY_GO = 'Others are on their way, but you are nearer and may still go.';

export function whyNotNeeded(closeReason: CloseReason | null, cancelReason: CancelReason | null): string {
  return closeReason ? CLOSE_REASONS[closeReason] : CANCEL_REASONS[cancelReason ?? 'filled'];
}

export function spokenDistance(metres: number): string {
  return Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
}
