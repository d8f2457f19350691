import { requireOptionalNativeModule } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { inTurn } from '@/lib/async';
import { attempt } from '@/lib/log';

const AWAKE_TAG = 'alarm';

/** From modules/lock-screen. Only Android lets an app show itself over the lock screen. */
const lockScreen = requireOptionalNativeModule<{ setShowOver(isShown: boolean): void }>('LockScreen');

export function showOverLockScreen(isShown: boolean): void {
  lockScreen?.setShowOver(isShown);
}

let isHeldAwake = false;

/** Android and browsers grant this only to an app that is in view. */
export const keepScreenAwake = inTurn(async (isWanted: boolean): Promise<void> => {
  if (isHeldAwake) await attempt('let the screen sleep', () => deactivateKeepAwake(AWAKE_TAG));
  isHeldAwake = false;
  if (!isWanted) return;
  await attempt('keep the screen awake', async () => {
    await activateKeepAwakeAsync(AWAKE_TAG);
    isHeldAwake = true;
  });
});
