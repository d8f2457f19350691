import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'tsdown';

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

// Our own code is bundled, core included. Libraries stay the dependencies of the root package.
await build({
  config: false,
  cwd: path.join(import.meta.dirname, '../apps/server'),
  entry: { 'cpr-alert': 'src/cli/main.ts', checkpointer: 'src/db/sqlite/checkpointer.js' },
  outDir: '../../dist/server',
  // A server that is running from here may still load one of the old chunks.
  clean: false,
  target: 'node20.19',
  fixedExtension: false,
  logLevel: 'warn',
  deps: {
    alwaysBundle: ['@cpr-alert/core'],
    neverBundle: Object.keys(manifest.dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
  },
});
