/** The middle of the 100 to 120 compressions a minute that the guidelines ask for. */
export const METRONOME_BPM = 110;
