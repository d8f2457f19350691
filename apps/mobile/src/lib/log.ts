/** Logs the message alone: an error object may hold a token or a position. */
export function logFailure(what: string, error: unknown): void {
  console.warn(`Could not ${what}: ${error instanceof Error ? error.message : String(error)}`);
}

/** Runs a step whose failure must not stop the steps after it. */
export async function attempt<Result>(what: string, step: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await step();
  } catch (error) {
    logFailure(what, error);
    return undefined;
  }
}
