import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';

import { createSignal } from '@/lib/signal';

export type Store<State> = UseBoundStore<StoreApi<State>>;

/** Emitted once the account's storage has been cleared. */
export const accountWiped = createSignal();

/** A store of one volunteer's data. It starts over from the emptied storage when they leave. */
export function createAccountStore<State>(initialState: StateCreator<State>): Store<State> {
  const store = create(initialState);
  accountWiped.listen(() => store.setState(initialState(store.setState, store.getState, store), true));
  return store;
}
