import { useColorScheme } from 'react-native';

import palettes from './theme-colors.json';

export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;
export type Tone = 'muted' | 'info' | 'success' | 'warning' | 'error';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** The tokens as values, for what takes no class name: icons, drawings, maps and the navigator. */
export function usePalette(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
