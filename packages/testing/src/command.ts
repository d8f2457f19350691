import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Found through a workspace, because Jest has no `import.meta` and ES modules have no `__dirname`. */
export const REPOSITORY_ROOT = path.resolve(
  createRequire(path.resolve('package.json')).resolve('@cpr-alert/core'),
  '../../../..'
);

/** Made by `npm run build:server`. */
export const COMMAND_FILE = path.join(REPOSITORY_ROOT, 'dist/server/cpr-alert.js');

export type Environment = Record<string, string>;

export interface CommandResult {
  readonly exitCode: number | null;
  readonly stdout: string;
  readonly stderr: string;
}

/** `cpr-alert` as a process. It sees none of the developer's own `CPR_` settings. */
export class CommandProcess {
  readonly child: ChildProcessWithoutNullStreams;
  readonly exited: Promise<CommandResult>;
  stdout = '';
  stderr = '';

  constructor(args: readonly string[], env: Environment = {}, cwd?: string) {
    const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('CPR_')));
    this.child = spawn(process.execPath, [COMMAND_FILE, ...args], {
      env: { ...inherited, ...env } as NodeJS.ProcessEnv,
      cwd,
    });
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => (this.stdout += text));
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => (this.stderr += text));
    this.exited = once(this.child, 'close').then(() => ({
      exitCode: this.child.exitCode,
      stdout: this.stdout,
      stderr: this.stderr,
    }));
  }

  /** Waits until standard output matches. */
  printed(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      const look = (): void => {
        const match = pattern.exec(this.stdout);
        if (match) resolve(match);
        else this.child.stdout.once('data', look);
      };
      look();
      void this.exited.then(({ stderr }) =>
        reject(new Error(`cpr-alert ended without printing ${pattern}:\n${stderr}`))
      );
    });
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<CommandResult> {
    this.child.kill(signal);
    return this.exited;
  }
}

export function runCommand(args: readonly string[], env: Environment = {}): Promise<CommandResult> {
  return new CommandProcess(args, env).exited;
}
