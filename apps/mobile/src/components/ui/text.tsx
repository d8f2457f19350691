import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, usePalette } from '@/lib/theme';

const VARIANTS = {
  figure: 'font-inter-bold text-[40px] leading-[48px] tracking-tight',
  title: 'font-inter-bold text-[28px] leading-[34px] tracking-tight',
  subtitle: 'font-inter-bold text-[22px] leading-[28px]',
  heading: 'font-inter-semibold text-lg leading-6',
  strong: 'font-inter-semibold text-base',
  body: 'font-inter text-base',
  label: 'font-inter-semibold text-sm',
  secondary: 'font-inter text-sm',
  meta: 'font-inter-medium text-xs',
};

const USUAL_COLORS: Partial<Record<keyof typeof VARIANTS, ColorToken>> = {
  body: 'body',
  secondary: 'muted',
  meta: 'muted',
};

const textClasses = tva({ variants: { variant: VARIANTS } });

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, className, style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      className={textClasses({ variant, class: className })}
      style={[{ color: palette[color ?? USUAL_COLORS[variant] ?? 'ink'] }, style]}
      {...props}
    />
  );
}

export function Heading({ variant = 'heading', ...props }: TextProps): ReactNode {
  return <Text role="heading" variant={variant} {...props} />;
}
