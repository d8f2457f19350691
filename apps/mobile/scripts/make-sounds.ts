// Synthesises assets/sounds. Run it with `npm run sounds -w apps/mobile`.
import { writeFileSync } from 'node:fs';

import { METRONOME_BPM } from '../src/lib/cpr';

/** A whole number of samples for each beat, so that the loop keeps exact time. */
const SAMPLE_RATE = 11_000;

/** 16-bit mono PCM. `wave` gives the level, from -1 to 1, at a time in seconds. */
function writeWav(name: string, seconds: number, wave: (time: number) => number): void {
  const samples = Int16Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) =>
    Math.round(wave(index / SAMPLE_RATE) * 32_000)
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  writeFileSync(`assets/sounds/${name}.wav`, Buffer.concat([header, Buffer.from(samples.buffer)]));
}

function tone(hertz: number, time: number): number {
  return Math.sin(2 * Math.PI * hertz * time);
}

// iOS plays a notification's sound once, and only if it is under 30 s.
writeWav('alarm', 24, (time) => {
  const pulse = Math.floor(time / 0.25) % 6;
  const inPulse = time % 0.25;
  const envelope = Math.max(0, Math.min(1, inPulse / 0.01, (0.21 - inPulse) / 0.01));
  return pulse < 5 ? envelope * tone(pulse % 2 === 0 ? 1320 : 990, inPulse) : 0;
});

// Players may pause for a moment where a loop restarts, so one loop is a whole set of 30 compressions.
const beatS = 60 / METRONOME_BPM;
writeWav('metronome', 30 * beatS, (time) => Math.exp(-45 * (time % beatS)) * tone(1100, time % beatS));
