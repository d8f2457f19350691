import { create } from 'zustand';

interface NetworkState {
  /** For telling the volunteer. Requests are tried whatever it says. */
  isOnline: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({ isOnline: true }));
