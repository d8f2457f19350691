import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT, scratchFolder } from '@cpr-alert/testing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const project = scratchFolder();

/** A user's shell: without the settings that `npm run` and the tests add. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_)|npm_config_local_prefix|CPR_|INIT_CWD|NODE_ENV)/.test(name)
  )
);
const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

beforeAll(async () => {
  const { stdout } = await npm(REPOSITORY_ROOT, 'pack', '--json', '--pack-destination', project);
  writeFileSync(path.join(project, 'package.json'), '{ "private": true, "allowScripts": { "better-sqlite3": true } }');
  await npm(project, 'install', '--no-audit', `./${JSON.parse(stdout)[0].filename}`);
});
afterAll(() => rmSync(project, { recursive: true }));

test('the installed package pulls in no Expo or React Native tooling', () => {
  const installed = readdirSync(path.join(project, 'node_modules'));
  expect(installed).toContain('fastify');
  expect(installed.filter((name) => /expo|react|metro|babel/.test(name))).toEqual([]);
});

test.each(['demo', 'serve'])('cpr-alert %s runs outside the checkout, and serves the web app', async (command) => {
  const server = spawn(path.join(project, 'node_modules/.bin/cpr-alert'), [command, '--port', '0'], {
    cwd: project,
    env,
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (output += text));
  await expect.poll(() => output).toMatch(/http:\/\/127\.0\.0\.1:\d+\s/);
  const [url] = output.match(/http:\/\/127\.0\.0\.1:\d+/)!;

  const page = await (await fetch(`${url}/any/screen`, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(new URL(page.match(/<script src="([^"]+)"/)![1], url));
  expect(await script.text()).toContain('No calls yet.');
  expect((await fetch(`${url}/health`)).status).toBe(200);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
