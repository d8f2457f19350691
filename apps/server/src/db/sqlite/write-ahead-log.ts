import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { sql } from 'kysely';

import { IN_MEMORY } from '@/settings';

import { type Db } from '../schema';

const TRUNCATE_ATTEMPTS = 50;

export class WriteAheadLog {
  #checkpointer: Worker | undefined;
  #copying: Promise<unknown> = Promise.resolve();
  #owesTruncation = false;

  constructor(private readonly file: string) {}

  /** Copying the log into the database takes tens of milliseconds, so another thread does it. One call at a time. */
  async checkpoint(db: Db): Promise<void> {
    if (this.file === IN_MEMORY) return;
    this.#checkpointer ??= new Worker(new URL('checkpointer.js', import.meta.url), { workerData: this.file });
    this.#checkpointer.postMessage(null);
    this.#copying = once(this.#checkpointer, 'message');
    await this.#copying.catch((error: unknown) => {
      this.#checkpointer = undefined;
      throw error;
    });
    if (this.#owesTruncation) await this.#tryToTruncate(db);
  }

  /** Old versions of erased pages stay in the log until this. If a backup is reading it, a checkpoint does it later. */
  async truncate(db: Db): Promise<void> {
    for (let attempt = 0; attempt < TRUNCATE_ATTEMPTS; attempt++) {
      await Promise.allSettled([this.#copying]);
      if (await this.#tryToTruncate(db)) return;
      await pause(5);
    }
  }

  close(): void {
    void this.#checkpointer?.terminate();
  }

  async #tryToTruncate(db: Db): Promise<boolean> {
    this.#owesTruncation = true;
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    this.#owesTruncation = Boolean(rows[0]?.busy);
    return !this.#owesTruncation;
  }
}
