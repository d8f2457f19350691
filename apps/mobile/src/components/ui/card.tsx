import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export const cardClasses = tva({ base: 'gap-3 overflow-hidden rounded-xl border border-line bg-card p-4' });

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cardClasses({ class: className })} {...props} />;
}
