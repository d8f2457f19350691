import { setImmediate as yieldToOthers } from 'node:timers/promises';

import { type Instant, MINUTE_MS } from '@cpr-alert/core';

import { assignRegions } from '@/area/regions';
import { forgetOldAttempts } from '@/auth/codes';
import { applyDueDeadlines } from '@/dispatch/deadlines';
import { eraseOldFixes } from '@/locations/fixes';
import { Sender } from '@/outbox/sender';
import { removeExpiredPushes } from '@/push/inbox';
import { type Services } from '@/services';

import { Job } from './job';

const TICK_MS = 200;
const HOUSEKEEPING_MS = 10 * MINUTE_MS;

type JobName = 'polls' | 'dispatch' | 'roster' | 'aeds' | 'regions' | 'checkIn' | 'database' | 'housekeeping';

/** Everything that a node does unasked. All of it follows from rows, so any node can pick up after another. */
export class Scheduler {
  readonly #sender: Sender;
  readonly #jobs: Record<JobName, Job>;
  #timer: NodeJS.Timeout | undefined;
  #housekeepingAt = -Infinity;

  constructor(private readonly services: Services) {
    const { log, db, dialect, store, roster, aeds, longPolls } = services;
    this.#sender = new Sender(services, () => this.#wake('dispatch'));
    this.#jobs = {
      polls: new Job('Waking long polls', log, () => longPolls.wakeForNewPushes()),
      dispatch: new Job('Dispatch', log, () => this.#dispatchWhatIsDue()),
      roster: new Job('Following the roster', log, () => roster.catchUp(db)),
      aeds: new Job('Following the AEDs', log, () => aeds.refresh()),
      regions: new Job('Placing alarms in regions', log, () => assignRegions(services)),
      checkIn: new Job('Reaching the database', log, () => store.checkIn()),
      database: new Job('Tidying the database', log, () => dialect.tidy(db)),
      housekeeping: new Job('Housekeeping', log, () => this.#keepHouse()),
    };
  }

  start(): void {
    this.#timer = setInterval(() => this.#wake(...(Object.keys(this.#jobs) as JobName[])), TICK_MS);
    this.services.store.on('messages', (by) => {
      this.#wake('polls');
      // The node that wrote them sends them. What it leaves, the others find on their next tick.
      if (by === 'thisNode') this.#wake('dispatch');
    });
    this.services.store.on('reloaded', () => this.services.longPolls.forgetCursor());
    this.#wake('dispatch');
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    this.#timer = undefined;
    await Promise.all(Object.values(this.#jobs).map((job) => job.idle()));
    await this.#sender.stop();
  }

  /** Resolves when everything that is due has been handed to the Notifier. */
  settle(): Promise<void> {
    return this.#jobs.dispatch.run();
  }

  /** Stops the clock at `target`, having stopped it at each deadline on the way. */
  async jumpTo(target: Instant): Promise<void> {
    const { clock } = this.services;
    clock.stopAt(Math.min(clock.now(), target));
    await this.settle();
    while (clock.now() < target) {
      clock.stopAt(Math.min(await this.#nextDeadline(), target));
      await this.settle();
    }
    await this.#jobs.housekeeping.run();
  }

  #wake(...names: JobName[]): void {
    if (this.#timer) for (const name of names) void this.#jobs[name].run();
  }

  async #dispatchWhatIsDue(): Promise<void> {
    for (let didWork = true; didWork;) {
      // Replies that are ready, above all those to long polls, go out before more work is taken on.
      await this.#jobs.polls.idle();
      await yieldToOthers();
      const appliedDeadlines = await applyDueDeadlines(this.services);
      didWork = (await this.#sender.step()) || appliedDeadlines;
    }
  }

  async #nextDeadline(): Promise<Instant> {
    const { db, clock } = this.services;
    const now = clock.now();
    const deadlines = [this.#sender.nextTimeout()];
    for (const table of ['alarms', 'outbox'] as const) {
      const next = await db
        .selectFrom(table)
        .select('dueAt')
        .where('dueAt', '>', now)
        .orderBy('dueAt')
        .limit(1)
        .executeTakeFirst();
      deadlines.push(next?.dueAt ?? Infinity);
    }
    return Math.min(...deadlines.filter((deadline) => deadline > now));
  }

  async #keepHouse(): Promise<void> {
    const { store, clock } = this.services;
    const now = clock.now();
    if (Math.abs(now - this.#housekeepingAt) < HOUSEKEEPING_MS) return;
    await store.write(async (write) => {
      await forgetOldAttempts(write);
      await removeExpiredPushes(write);
    });
    await eraseOldFixes(this.services);
    this.#housekeepingAt = now;
  }
}
