import { execSync } from 'node:child_process';
import path from 'node:path';

import { isStale, ROOT } from './freshness.js';

if (isStale('dist/web/index.html', ['apps/mobile', 'packages/core/src', 'package-lock.json'])) {
  console.error('Building the web app. The first time, this takes a minute or two.');
  execSync('npx expo export --platform web --output-dir ../../dist/web', {
    cwd: path.join(ROOT, 'apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
