import { type Instant } from '@cpr-alert/core';
import { z } from 'zod';

import { type ApiError, toApiError } from '@/api/common/api-error';
import { serverNow } from '@/lib/clock';
import { accountStorage } from '@/lib/storage';

import { accountWiped, createAccountStore, type Store } from './account-store';

export interface Cached<Data> {
  data: Data | null;
  fetchedAt: Instant | null;
  isLoading: boolean;
  error: ApiError | null;
  /** Never rejects: a failure sets `error` and leaves `data` as it was. */
  refresh: () => Promise<void>;
}

interface Source<Data, Actions> {
  key: string;
  schema: z.ZodType<Data>;
  load: (previous: Data | null) => Promise<Data>;
  /** `put` keeps what the server replied to a write. */
  actions?: (put: (data: Data) => void, current: () => Data | null) => Actions;
}

/** Server data that stays readable offline, with the time at which it was fetched. */
export function createCachedStore<Data, Actions extends object = object>({
  key,
  schema,
  load,
  actions,
}: Source<Data, Actions>): Store<Cached<Data> & Actions> {
  const slot = accountStorage.slot(key, z.object({ data: schema, fetchedAt: z.number() }));
  // A read is dropped if something later than its start has been kept: a save, a wipe or a quicker read.
  let lastTicket = 0;
  let keptTicket = 0;
  accountWiped.listen(() => (keptTicket = ++lastTicket));

  return createAccountStore<Cached<Data> & Actions>((set, get) => {
    const update = set as (change: Partial<Cached<Data>>) => void;

    function put(data: Data, ticket = ++lastTicket): void {
      keptTicket = ticket;
      const entry = { data, fetchedAt: serverNow() };
      slot.write(entry);
      update({ ...entry, error: null, isLoading: false });
    }

    async function refresh(): Promise<void> {
      const ticket = ++lastTicket;
      update({ isLoading: true });
      try {
        const data = await load(get().data);
        if (ticket > keptTicket) put(data, ticket);
      } catch (error) {
        if (ticket > keptTicket) update({ error: toApiError(error), isLoading: false });
      }
    }

    const cached: Cached<Data> = {
      data: null,
      fetchedAt: null,
      ...slot.read(),
      isLoading: false,
      error: null,
      refresh,
    };
    return { ...cached, ...(actions?.(put, () => get().data) as Actions) };
  });
}
