import { useRef, useState } from 'react';

import { toApiError } from '@/api/common/api-error';

interface Action<Input extends unknown[]> {
  run: (...input: Input) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, fit to show. */
  error: string | null;
}

/** Work that a person starts and waits for. A second tap while it runs does nothing. */
export function useAction<Input extends unknown[]>(work: (...input: Input) => Promise<unknown>): Action<Input> {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = async (...input: Input): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...input);
    } catch (thrown) {
      setError(toApiError(thrown).message);
    }
    isRunning.current = false;
    setBusy(false);
  };
  return { run, busy, error };
}
