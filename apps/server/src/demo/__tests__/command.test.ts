import { exec } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { COMMAND_FILE, CommandProcess, type Environment, Stage } from '@cpr-alert/testing';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { newStore } from '@/__tests__/harness/store';

import { typedProgram } from '../command-line';

const PLAIN = { FORCE_COLOR: '0' };

const newFolder = async () => (await newStore()).settings.dataDir;

async function runDemo(cwd: string, env: Environment = {}) {
  const command = new CommandProcess(['demo', '--port', '0', '--test-endpoints'], { ...PLAIN, ...env }, cwd);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  const [, url = ''] = await command.printed(/Listening on (\S+)\n/);
  const [, phone] = await command.printed(/sign in as (\S+)/);
  const [, street = '', postcode = '', city = ''] = await command.printed(/address (.+), (\d{4} \w\w) (\w+)\n/);
  const [toPaste] = await command.printed(/\S.* demo-alarm.*/);

  const register = () =>
    new Stage(url, '').volunteer({ phone, addresses: [{ label: 'Home', street, postcode, city }] });
  const paste = async (folder = cwd) =>
    (await promisify(exec)(toPaste, { cwd: folder, env: { ...process.env, ...PLAIN } })).stdout;
  return { command, url, register, paste };
}

describe('cpr-alert demo', () => {
  it('explains an alarm, and its instructions work as printed, also on a second run', async () => {
    const cwd = await newFolder();
    const first = await runDemo(cwd);
    expect(first.command.stdout).toMatch(/\d+ m +fresh fix +push +CPR/);
    expect(first.command.stdout).toMatch(/in range left out:[^]*paused/);
    await expect(first.paste()).rejects.toMatchObject({ code: 1, stdout: expect.stringContaining('nobody') });

    const newcomer = await first.register();
    expect(await first.paste()).toContain('You were alerted by SMS');
    const [, link = ''] = await first.command.printed(/SMS to \S+ .*(\/a\/\S+)/);
    expect(await newcomer.call('GET', link)).toContain('Cardiac arrest near you');

    const { exitCode, stdout, stderr } = await first.command.stop('SIGINT');
    expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
    expect(stdout.split('\n').length).toBeLessThan(45);
    expect(readdirSync(cwd)).toEqual(['demo-data']);
    await expect(first.paste()).rejects.toMatchObject({ stderr: expect.stringContaining('No demo is running') });

    const second = await runDemo(cwd);
    expect(await second.paste()).toContain('You were alerted by SMS');
    expect(await newcomer.at(second.url).timeline()).toHaveLength(2);
    expect(await second.command.stop()).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it("keeps out of a real server's store and Notifier when it is given their settings", async () => {
    const real = await serve();
    const cwd = await newFolder();
    const notifier = path.join(cwd, 'notifier.mjs');
    writeFileSync(notifier, 'throw new Error("The real Notifier was loaded");');

    const demo = await runDemo(cwd, {
      ...real.env,
      CPR_DATABASE_URL: real.env.CPR_DATABASE_URL || 'not even read',
      CPR_NOTIFIER: notifier,
    });
    await demo.register();
    expect(await demo.paste()).toContain('You were alerted by SMS');

    expect(readdirSync(path.join(real.env.CPR_DATA_DIR, 'demo'))).toContain('cpr-alert.sqlite');
    expect(await real.anonymous.call('GET', '/health')).toMatchObject({ gazetteer: 'empty' });
    expect(await (await real.signIn()).call('GET', '/aeds?lat=52.5&lng=5.2')).toEqual([]);
  });

  it('refuses a folder that it did not make', async () => {
    const cwd = await newFolder();
    const database = path.join(cwd, 'demo-data/cpr-alert.sqlite');
    mkdirSync(path.dirname(database));
    writeFileSync(database, '');
    const { exitCode, stderr } = await new CommandProcess(['demo', '--port', '0'], {}, cwd).exited;
    expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringContaining('did not make') });
    expect(readFileSync(database)).toHaveLength(0);
  });

  it('prints a command for the folder where npm start was typed, however the folders are named', async () => {
    const [cwd, typedIn] = [await newFolder(), await newFolder()];
    const npm = { npm_lifecycle_event: 'start', INIT_CWD: typedIn };
    const demo = await runDemo(cwd, { ...npm, CPR_DATA_DIR: "Anna's $HOME folder" });
    await demo.register();
    expect(await demo.paste(typedIn)).toContain('You were alerted by SMS');
  });

  it('leaves nothing behind with an in-memory data folder', async () => {
    const cwd = await newFolder();
    const demo = await runDemo(cwd, { CPR_DATA_DIR: ':memory:', TMPDIR: cwd });
    await demo.register();
    expect(await demo.paste()).toContain('You were alerted by SMS');
    await demo.command.stop();
    expect(readdirSync(cwd)).toEqual([]);
  });

  it.each([
    ['/opt/bin/cpr-alert', 'cpr-alert'],
    ['/cache/node_modules/.bin/cpr-alert', 'node /cache/node_modules/.bin/cpr-alert'],
    [COMMAND_FILE, 'node dist/server/cpr-alert.js'],
  ])('calls itself, when run as %s, by a name that another terminal knows', (script, typed) => {
    vi.stubEnv('PATH', '/cache/node_modules/.bin:/opt/bin');
    const argv = vi.spyOn(process, 'argv', 'get').mockReturnValue(['node', script]);
    onTestFinished(() => {
      vi.unstubAllEnvs();
      argv.mockRestore();
    });
    expect(typedProgram()).toBe(typed);
  });
});
