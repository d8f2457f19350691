// Connects the device to the stores. The entry file loads this, so it also runs when the system starts the app
// without a screen.
import { clockJumped } from '@/lib/clock';
import { locator } from '@/services/location/locator';
import { onConnectionChange } from '@/services/network';
import { notifications } from '@/services/notifications';
import { pushChannel } from '@/services/push-channel';
import { useAddressesStore } from '@/stores/addresses/store';
import { useAvailabilityStore } from '@/stores/availability/store';
import { attendToCalls, handleNoticeAction, handlePush } from '@/stores/calls/attention';
import { accountWiped } from '@/stores/common/account-store';
import { useReportedStore } from '@/stores/location/store';
import { useNetworkStore } from '@/stores/network/store';
import { usePermissionsStore } from '@/stores/permissions/store';
import { useProfileStore } from '@/stores/profile/store';
import { updateReach } from '@/stores/reachability/store';
import { recallSignIn } from '@/stores/session/store';

import { catchUp, handleFixes, syncLocation } from './upkeep';

locator.onFixes(handleFixes);
pushChannel.onAlarm(handlePush);
pushChannel.onCancel(handlePush);
notifications.onAction(async (id, action) => {
  await recallSignIn();
  await handleNoticeAction(id, action);
});
attendToCalls();

onConnectionChange((isOnline) => {
  useNetworkStore.setState({ isOnline });
  if (isOnline) void catchUp();
});

accountWiped.listen(() => {
  pushChannel.close();
  void syncLocation();
});
clockJumped.listen(() => void syncLocation());
useProfileStore.subscribe(({ data }, old) => data !== old.data && void syncLocation());
useAvailabilityStore.subscribe(({ data }, old) => data !== old.data && void syncLocation());
usePermissionsStore.subscribe(({ isKnown, location, canAlert }, old) => {
  if (isKnown !== old.isKnown || location !== old.location || canAlert !== old.canAlert) void syncLocation();
});
useAddressesStore.subscribe(updateReach);
useReportedStore.subscribe(updateReach);
