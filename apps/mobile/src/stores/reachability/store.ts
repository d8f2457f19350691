import { type IneligibleReason, type Instant, isFresh, momentAt, whyIneligible } from '@cpr-alert/core';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { serverNow } from '@/lib/clock';
import { type LocationAccess } from '@/services/location/access';
import { useAddressesStore } from '@/stores/addresses/store';
import { currentDuty, useReportedStore } from '@/stores/location/store';
import { usePermissionsStore } from '@/stores/permissions/store';

export type PositionProblem = 'no_permission' | 'approximate' | 'services_off' | 'no_recent_fix';

/** How the server would alert this volunteer if an alarm came now. */
export type Reach =
  | { by: 'position'; fixAt: Instant; channel: 'push' | 'sms' }
  | { by: 'address'; why: PositionProblem }
  | { by: 'nothing'; why: Exclude<IneligibleReason, 'busy'> | 'no_address' };

const POSITION_PROBLEMS: Record<LocationAccess, PositionProblem> = {
  always: 'no_recent_fix',
  while_using: 'no_recent_fix',
  approximate: 'approximate',
  services_off: 'services_off',
  denied: 'no_permission',
  undetermined: 'no_permission',
};

/** It goes by what the server has confirmed: a granted permission does not prove that fixes arrive. */
function currentReach(): Reach | null {
  const duty = currentDuty();
  if (!duty) return null;
  const now = serverNow();
  const why = whyIneligible(duty.standing, momentAt(now, duty.timeZone));
  if (why && why !== 'busy') return { by: 'nothing', why };

  const { isKnown, location, canAlert } = usePermissionsStore.getState();
  const { reported } = useReportedStore.getState();
  const addresses = useAddressesStore.getState().data;
  if (!isKnown) return null;
  if (reported && isFresh(reported, now))
    return { by: 'position', fixAt: reported.at, channel: canAlert ? 'push' : 'sms' };
  if (!addresses) return null;
  return addresses.length > 0
    ? { by: 'address', why: POSITION_PROBLEMS[location] }
    : { by: 'nothing', why: 'no_address' };
}

export const useReachabilityStore = create<{ reach: Reach | null }>(() => ({ reach: null }));

export function updateReach(): void {
  const reach = currentReach();
  if (!shallow(reach, useReachabilityStore.getState().reach)) useReachabilityStore.setState({ reach });
}
