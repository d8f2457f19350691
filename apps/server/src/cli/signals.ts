/** Stops cleanly on SIGTERM or Ctrl+C, then exits even if a Notifier still holds a connection open. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit(0))));
  }
}
