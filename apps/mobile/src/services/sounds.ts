import metronomeSound from '@assets/sounds/metronome.wav';
import { type AudioPlayer, type AudioSource, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

interface Loop {
  play(): Promise<void>;
  stop(): void;
}

/** A looped file keeps time when JavaScript timers lag or stop. */
function loopOf(source: AudioSource): Loop {
  let player: AudioPlayer | undefined;
  let isWanted = false;
  return {
    async play() {
      isWanted = true;
      // Mixing leaves a call with the control room audible, and that call does not pause the loop.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      if (!isWanted) return;
      player ??= createAudioPlayer(source);
      player.loop = true;
      player.play();
    },
    stop() {
      isWanted = false;
      player?.pause();
    },
  };
}

export const metronome = loopOf(metronomeSound);
