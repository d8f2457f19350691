import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Holds the page against a browser's own back and reload buttons, which the navigator's guard does not see. */
export function useBrowserHold(isHeld: boolean, onBack: () => void): void {
  const reportBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isHeld) return;
    const holdBack = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      reportBack();
    };
    const listeners = new AbortController();
    window.navigation?.addEventListener('navigate', holdBack, { signal: listeners.signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listeners.signal });
    return () => listeners.abort();
  }, [isHeld]);
}
