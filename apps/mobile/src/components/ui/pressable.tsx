import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

const StatefulPressable = createPressable({ Root: NativePressable });

const pressableStyle = tva({ base: 'data-[active=true]:opacity-60 data-[disabled=true]:opacity-50' });

/** Everything that can be tapped is built on this, so that it has a role and dims under the finger. */
export function Pressable({ role = 'button', className, ...props }: PressableProps): ReactNode {
  return <StatefulPressable role={role} className={pressableStyle({ class: className })} {...props} />;
}
