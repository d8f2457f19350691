import palettes from './theme-colors.json';
import { useIsDark } from './theme-scheme';

export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;
export type Tone = 'muted' | 'info' | 'success' | 'warning' | 'error';

/** The tokens as values, for what takes no class name: icons, drawings, maps and the navigator. */
export function usePalette(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
