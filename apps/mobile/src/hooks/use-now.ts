import { type Instant } from '@cpr-alert/core';
import { useEffect, useState } from 'react';

import { serverNow } from '@/lib/clock';

/** The server's clock, read again at this interval. */
export function useNow(intervalMs: number): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
