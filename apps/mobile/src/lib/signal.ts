export interface Signal<Args extends unknown[]> {
  /** Returns the way to stop listening. */
  listen(listener: (...args: Args) => void): () => void;
  emit(...args: Args): void;
}

/** Lets a lower layer tell a higher one without importing it. */
export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
  };
}
