import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PostgresCluster } from '@cpr-alert/testing';

// The server's whole suite on PostgreSQL, then what only several nodes can show. Arguments go to vitest.
const cluster = await PostgresCluster.start({ fsync: 'off' });
try {
  const vitest = spawn(
    'npx',
    ['vitest', 'run', '--project', 'server', '--project', 'cluster', ...process.argv.slice(2)],
    {
      env: { ...process.env, CPR_TEST_POSTGRES_URL: cluster.url },
      stdio: 'inherit',
    }
  );
  // Ctrl+C ends vitest, and so leads to the clean-up below.
  process.on('SIGINT', () => undefined);
  await once(vitest, 'exit');
  process.exitCode = vitest.exitCode ?? 1;
} finally {
  await cluster.stop();
}
