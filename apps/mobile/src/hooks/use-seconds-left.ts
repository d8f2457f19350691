import { SECOND_MS } from '@cpr-alert/core';
import { useEffect, useState } from 'react';

/** A wait that counts down to zero, and the way to start one. */
export function useSecondsLeft(): [secondsLeft: number, start: (seconds: number) => void] {
  const [wait, setWait] = useState({ until: 0, secondsLeft: 0 });
  useEffect(() => {
    if (wait.secondsLeft === 0) return;
    // From the deadline, as timers stand still while the app is in the background.
    const tick = (): void =>
      setWait({ ...wait, secondsLeft: Math.max(0, Math.ceil((wait.until - Date.now()) / SECOND_MS)) });
    const timer = setTimeout(tick, SECOND_MS);
    return () => clearTimeout(timer);
  }, [wait]);
  return [
    wait.secondsLeft,
    (seconds) => setWait({ until: Date.now() + seconds * SECOND_MS, secondsLeft: Math.ceil(seconds) }),
  ];
}
