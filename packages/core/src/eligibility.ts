import { type AvailabilityBlock, isScheduled, toWeekSchedule, type WeekSchedule } from './availability';
import { certificateValidThrough } from './registration';
import { type CalendarDate, type Moment } from './time';

export const INELIGIBLE_REASONS = ['not_registered', 'certificate_expired', 'paused', 'off_duty', 'busy'] as const;
export type IneligibleReason = (typeof INELIGIBLE_REASONS)[number];

export const VOLUNTEER_STATUSES = ['pending', 'active', 'paused', 'expired'] as const;
export type VolunteerStatus = (typeof VOLUNTEER_STATUSES)[number];

/** Everything that decides whether a volunteer may be called. */
export interface Standing {
  /** Null until the volunteer has registered. */
  readonly certifiedThrough: CalendarDate | null;
  readonly pausedUntil: CalendarDate | null;
  readonly availableNow: boolean;
  readonly schedule: WeekSchedule;
  /** Has accepted an alarm that is not closed. */
  readonly busy: boolean;
}

export interface StandingSource {
  readonly cprCertDate: CalendarDate | null;
  readonly pausedUntil: CalendarDate | null;
  readonly availableNow: boolean;
  readonly blocks: readonly AvailabilityBlock[];
  readonly busy?: boolean;
}

export function standingOf({ cprCertDate, pausedUntil, availableNow, blocks, busy = false }: StandingSource): Standing {
  const certifiedThrough = cprCertDate === null ? null : certificateValidThrough(cprCertDate);
  return { certifiedThrough, pausedUntil, availableNow, schedule: toWeekSchedule(blocks), busy };
}

export function isPaused({ pausedUntil }: Pick<Standing, 'pausedUntil'>, { date }: Moment): boolean {
  return pausedUntil !== null && date < pausedUntil;
}

/** The first reason why this volunteer gets no alarm at this moment, or null if they are eligible. */
export function whyIneligible(standing: Standing, moment: Moment): IneligibleReason | null {
  if (standing.certifiedThrough === null) return 'not_registered';
  if (standing.certifiedThrough < moment.date) return 'certificate_expired';
  if (isPaused(standing, moment)) return 'paused';
  if (!standing.availableNow && !isScheduled(standing.schedule, moment.weekMinute)) return 'off_duty';
  if (standing.busy) return 'busy';
  return null;
}

/** Whether their position may be sent and kept. A busy volunteer is still available in this sense. */
export function isAvailable(standing: Standing, moment: Moment): boolean {
  const reason = whyIneligible(standing, moment);
  return reason === null || reason === 'busy';
}

const STATUS_BY_REASON: Record<IneligibleReason, VolunteerStatus> = {
  not_registered: 'pending',
  certificate_expired: 'expired',
  paused: 'paused',
  off_duty: 'active',
  busy: 'active',
};

export function statusOf(standing: Standing, moment: Moment): VolunteerStatus {
  const reason = whyIneligible(standing, moment);
  return reason === null ? 'active' : STATUS_BY_REASON[reason];
}
