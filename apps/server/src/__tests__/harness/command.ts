import { type Environment, ServerProcess } from '@cpr-alert/testing';
import { onTestFinished } from 'vitest';

import { newStore } from './store';

/** The built command serving until the test ends, on a new store unless `env` names one. */
export async function serve(env: Environment = {}) {
  const store = env.CPR_DATA_DIR ? {} : (await newStore()).env;
  const server = await ServerProcess.start({ ...store, ...env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
