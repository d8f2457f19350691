import { type DeviceInput, deviceInputSchema } from '@cpr-alert/core';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';

import { putDevice } from '@/api/device';
import { coalesced } from '@/lib/async';
import { givesPrecisePosition } from '@/services/location/access';
import { pushChannel } from '@/services/push-channel';
import { knownPermissions } from '@/stores/permissions/store';
import { isRegistered } from '@/stores/session/store';

import { remember, useReportedStore } from './store';

/** Tells the server what this phone may do, if it does not know yet. Rejects if it cannot be told. */
export const registerDevice = coalesced(async () => {
  const { isKnown, location, canAlert } = await knownPermissions();
  const device: DeviceInput = {
    platform: deviceInputSchema.shape.platform.parse(Platform.OS),
    pushToken: await pushChannel.register(),
    locationMode: givesPrecisePosition(location) ? 'precise' : 'none',
    notificationsAllowed: canAlert,
  };
  if (!isKnown || !isRegistered() || shallow(device, useReportedStore.getState().device)) return;

  // A request whose reply is lost may still have arrived, so until the reply the server's state is unknown.
  remember({ device: null, ...(device.locationMode === 'none' && { reported: null }) });
  await putDevice(device);
  remember({ device });
});
