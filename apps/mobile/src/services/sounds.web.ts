import alarmSound from '@assets/sounds/alarm.wav';
import metronomeSound from '@assets/sounds/metronome.wav';
import { Asset } from 'expo-asset';

import { type metronome as phoneLoop } from './sounds';

/** Loaded at the start, as the network may be gone by the time it is needed. */
function loopOf(source: number): typeof phoneLoop {
  const audio = new Audio(Asset.fromModule(source).uri);
  audio.loop = true;
  return {
    async play() {
      if (audio.error) audio.load();
      await audio.play().catch((error: DOMException) => {
        // A stop before the sound has begun is no failure.
        if (error.name !== 'AbortError') throw error;
      });
    },
    stop: () => audio.pause(),
  };
}

export const metronome = loopOf(metronomeSound);

/** On a phone the notification carries this sound. */
export const siren = loopOf(alarmSound);
