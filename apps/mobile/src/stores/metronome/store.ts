import { create } from 'zustand';

import { logFailure } from '@/lib/log';
import { metronome } from '@/services/sounds';

interface MetronomeState {
  isRunning: boolean;
  start: () => void;
  stop: () => void;
}

export const useMetronomeStore = create<MetronomeState>((set) => ({
  isRunning: false,
  start() {
    set({ isRunning: true });
    metronome.play().catch((error: unknown) => {
      logFailure('start the metronome', error);
      set({ isRunning: false });
    });
  },
  stop() {
    set({ isRunning: false });
    metronome.stop();
  },
}));
