import { exec } from 'node:child_process';
import { rmSync } from 'node:fs';
import { promisify, stripVTControlCharacters } from 'node:util';

import { CommandProcess, scratchFolder } from '@cpr-alert/testing';
import { vi } from 'vitest';

import { PATIENCE_MS } from './screen';

/** `cpr-alert demo` in an empty folder, on real time. All that is known of it is what it prints. */
export class Demo {
  readonly #folder = scratchFolder();
  readonly #command = new CommandProcess(['demo'], { CPR_PORT: '0' }, this.#folder);

  /** Waits until its terminal shows this, and gives the groups. */
  read(pattern: RegExp): Promise<string[]> {
    const look = (): string[] => {
      const terminal = stripVTControlCharacters(this.#command.stdout);
      const match = pattern.exec(terminal);
      if (!match) throw new Error(`The demo did not print ${pattern}:\n${terminal}${this.#command.stderr}`);
      return match.slice(1);
    };
    return vi.waitFor(look, PATIENCE_MS);
  }

  /** Runs a line in another terminal in the same folder, and gives what it prints. */
  async paste(line: string): Promise<string> {
    return stripVTControlCharacters((await promisify(exec)(line, { cwd: this.#folder })).stdout);
  }

  async stop(): Promise<void> {
    await this.#command.stop();
    rmSync(this.#folder, { recursive: true, force: true });
  }
}
