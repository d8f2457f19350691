import { AedCatalog } from '@/aeds/catalog';
import { ensureDispatchKey } from '@/auth/dispatch-key';
import { Clock } from '@/clock';
import { openDatabase } from '@/db/database';
import { loadSigner } from '@/db/secrets';
import { Store } from '@/db/store';
import { buildApi, type Routes } from '@/http/app';
import { listen, stopListening } from '@/http/listen';
import { testRoutes } from '@/http/test-routes';
import { Turns } from '@/http/turns';
import { createLogger } from '@/log';
import { loadNotifier } from '@/notify/load-notifier';
import { type Notifier } from '@/notify/notifier';
import { RecordingNotifier } from '@/notify/recording-notifier';
import { LongPolls } from '@/push/long-polls';
import { Roster } from '@/roster/roster';
import { Scheduler } from '@/scheduler/scheduler';
import { type Services } from '@/services';
import { assertServable, type Settings } from '@/settings';

export interface ServerOptions {
  /** Takes the place of the one that the settings name. */
  readonly notifier?: Notifier;
  readonly clock?: Clock;
  /** More routes behind the dispatch key. */
  readonly controlRoomRoutes?: Routes[];
}

export interface RunningServer {
  readonly url: string;
  readonly dispatchKey: string;
  readonly services: Services;
  stop(): Promise<void>;
}

/** Puts one node together. It listens only once it can select. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  assertServable(settings);
  const { timeZone, country } = settings;
  const clock = options.clock ?? new Clock();
  const notifier = options.notifier ?? (await loadNotifier(settings.notifier));
  const recorder = settings.testEndpoints ? new RecordingNotifier(notifier) : null;
  const database = await openDatabase(settings);
  const { db } = database;
  const roster = new Roster();
  const store = new Store(database, roster, clock, timeZone);

  try {
    let url = '';
    const services: Services = {
      ...database,
      settings,
      clock,
      log: createLogger(settings.logLevel),
      store,
      roster,
      aeds: new AedCatalog(db, timeZone, country),
      longPolls: new LongPolls(db),
      turns: new Turns(() => database.dialect.server?.hasSpareReaders() ?? true),
      notifier: recorder ?? notifier,
      sign: await loadSigner(db),
      publicUrl: () => settings.publicUrl ?? url,
    };
    await roster.load(db);
    await services.aeds.refresh();

    const scheduler = new Scheduler(services);
    const dispatchKey = ensureDispatchKey(settings);
    const api = await buildApi(services, dispatchKey, options.controlRoomRoutes);
    if (recorder) testRoutes(api, { clock, scheduler, recorder });
    url = await listen(api, settings);
    scheduler.start();

    const stop = async (): Promise<void> => {
      await stopListening(api, () => services.longPolls.endAll());
      await scheduler.stop().finally(() => store.close());
    };
    return { url, dispatchKey, services, stop };
  } catch (error) {
    await store.close();
    throw error;
  }
}
