/** Makes calls run one at a time, in order. */
export function inTurn<Args extends unknown[], Result>(
  job: (...args: Args) => Promise<Result>
): (...args: Args) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (...args) => {
    const result = last.then(() => job(...args));
    last = result.catch(() => undefined);
    return result;
  };
}

/** For a job that catches up with the current state: all calls made during a run share one further run. */
export function coalesced(job: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  const run = inTurn(() => {
    waiting = null;
    return job();
  });
  return () => (waiting ??= run());
}

/** Null if `work` takes longer than `limitMs`. */
export function within<Result>(limitMs: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
