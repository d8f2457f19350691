import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, usePalette } from '@/lib/theme';

export type Glyph = LucideIcon;

interface IconProps {
  as: Glyph;
  color?: ColorToken;
  size?: number;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ as: Drawing, color = 'muted', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[color]} size={size} />
    </View>
  );
}
