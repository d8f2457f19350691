import { type Logger } from 'pino';

import { type AedCatalog } from '@/aeds/catalog';
import { type Clock } from '@/clock';
import { type Database } from '@/db/database';
import { type Signer } from '@/db/secrets';
import { type Store } from '@/db/store';
import { type Turns } from '@/http/turns';
import { type Notifier } from '@/notify/notifier';
import { type LongPolls } from '@/push/long-polls';
import { type Roster } from '@/roster/roster';
import { type Settings } from '@/settings';

/** What a node's features share. `db` is for reading; volunteers and alarms are written through `store`. */
export interface Services extends Database {
  readonly settings: Settings;
  readonly clock: Clock;
  readonly log: Logger;
  readonly store: Store;
  readonly roster: Roster;
  readonly aeds: AedCatalog;
  readonly longPolls: LongPolls;
  readonly turns: Turns;
  readonly notifier: Notifier;
  readonly sign: Signer;
  /** Without a trailing slash. */
  publicUrl(): string;
}
