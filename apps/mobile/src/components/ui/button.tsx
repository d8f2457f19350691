import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { type ColorToken, usePalette } from '@/lib/theme';

import { type Glyph, Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const buttonClasses = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
  variants: {
    kind: {
      primary: 'bg-primary',
      outline: 'border border-edge bg-card',
      link: 'px-2',
      dangerLink: 'px-2',
      danger: 'bg-alarm',
      go: 'bg-go',
    },
    size: { regular: 'min-h-12', alarm: 'min-h-16 rounded-xl' },
  },
});

const CONTENT_COLORS = {
  primary: 'card',
  outline: 'ink',
  link: 'info',
  dangerLink: 'error',
  danger: 'white',
  go: 'white',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  kind?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'alarm';
  icon?: Glyph;
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', size = 'regular', icon, busy = false, disabled, className, ...rest } = props;
  const palette = usePalette();
  const color = CONTENT_COLORS[kind];
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      className={buttonClasses({ kind, size, class: className })}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[color]} /> : null}
      {icon && !busy ? <Icon as={icon} color={color} size={size === 'alarm' ? 24 : 20} /> : null}
      <Text variant={size === 'alarm' ? 'subtitle' : 'strong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon: Glyph;
  color?: ColorToken;
}

export function IconButton({ label, icon, color = 'ink', className = '', ...props }: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon as={icon} color={color} size={24} />
    </Pressable>
  );
}
