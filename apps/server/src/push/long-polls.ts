import { type NoticeKind } from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Db } from '@/db/schema';

export interface Watch {
  /** Resolves to the kind of a new push for the volunteer, or to nothing when the time is up or the watch is ended. */
  readonly done: Promise<NoticeKind | undefined>;
  end(): void;
}

const pushesAfter = prepared((db, id: number) =>
  db.selectFrom('pushes').select(['id', 'volunteerId', 'kind']).where('id', '>', id).orderBy('id')
);

/** The polls that this node is holding. It learns of new pushes from the table, so it hears those of every node. */
export class LongPolls {
  readonly #waiting = new Map<string, Set<(kind?: NoticeKind) => void>>();
  #lastSeenId = 0;

  constructor(private readonly db: Db) {}

  watch(volunteerId: string, waitMs: number): Watch {
    const polls = this.#waiting.get(volunteerId) ?? new Set();
    this.#waiting.set(volunteerId, polls);

    let resolve: (kind?: NoticeKind) => void;
    const done = new Promise<NoticeKind | undefined>((resolveDone) => (resolve = resolveDone));
    const end = (kind?: NoticeKind): void => {
      clearTimeout(timer);
      if (polls.delete(end) && polls.size === 0) this.#waiting.delete(volunteerId);
      resolve(kind);
    };
    const timer = setTimeout(end, waitMs);
    polls.add(end);
    return { done, end };
  }

  /** Ids ascend with distance within an alarm, so the nearest volunteer is woken first. */
  async wakeForNewPushes(): Promise<void> {
    for (const { id, volunteerId, kind } of await pushesAfter(this.db, this.#lastSeenId)) {
      if (id <= this.#lastSeenId) continue;
      this.#lastSeenId = id;
      for (const end of this.#waiting.get(volunteerId) ?? []) end(kind);
    }
  }

  forgetCursor(): void {
    this.#lastSeenId = 0;
  }

  endAll(): void {
    for (const polls of this.#waiting.values()) for (const end of polls) end();
  }
}
