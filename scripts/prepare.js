import { rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './freshness.js';

// npm runs this when it packs, when another project installs from git, and after an install in the checkout.
// Only the first two need the build.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isInCheckout = !path.relative(ROOT, startedIn).startsWith('..');

if (!isInCheckout || command === 'pack' || command === 'publish') {
  rmSync(path.join(ROOT, 'dist/server'), { recursive: true, force: true });
  await import('./build-server.js');
  await import('./build-web.js');
}
