import {
  type DeviceInput,
  deviceInputSchema,
  type Fix,
  type Instant,
  isAvailable,
  momentAt,
  positionSchema,
  standingOf,
} from '@cpr-alert/core';
import { z } from 'zod';

import { accountStorage } from '@/lib/storage';
import { type Duty } from '@/services/location/plan';
import { useAvailabilityStore } from '@/stores/availability/store';
import { createAccountStore } from '@/stores/common/account-store';
import { useProfileStore } from '@/stores/profile/store';

/** What the server has confirmed. It is stored, as each background run may be a new process. */
interface ReportedState {
  device: DeviceInput | null;
  /** The one fix that the server holds. No trail is kept. */
  reported: Fix | null;
}

const saved = accountStorage.slot<ReportedState>(
  'location',
  z.object({ device: deviceInputSchema.nullable(), reported: positionSchema.extend({ at: z.number() }).nullable() })
);

export const useReportedStore = createAccountStore<ReportedState>(
  () => saved.read() ?? { device: null, reported: null }
);

export function remember(change: Partial<ReportedState>): void {
  useReportedStore.setState(change);
  saved.write(useReportedStore.getState());
}

/** Null until both the profile and the availability are known. */
export function currentDuty(): Duty | null {
  const profile = useProfileStore.getState().data;
  const availability = useAvailabilityStore.getState().data;
  if (!profile || !availability) return null;
  return {
    standing: standingOf({ ...availability, cprCertDate: profile.cprCertDate }),
    timeZone: availability.timeZone,
  };
}

export function isAvailableAt(time: Instant): boolean {
  const duty = currentDuty();
  return duty !== null && isAvailable(duty.standing, momentAt(time, duty.timeZone));
}
