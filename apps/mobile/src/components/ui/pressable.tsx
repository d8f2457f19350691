import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode } from 'react';
import { type GestureResponderEvent, Platform, Pressable as NativePressable, type PressableProps } from 'react-native';

const StatefulPressable = createPressable({ Root: NativePressable });

const pressableClasses = tva({ base: 'data-[active=true]:opacity-60 data-[disabled=true]:opacity-50' });

/** In a browser Space ticks a checkbox, but react-native-web presses only buttons with it. */
function spaceKeyProps({ onPress }: PressableProps): object {
  const onKeyDown = (event: GestureResponderEvent & { key: string }): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.(event);
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}

/** Everything that can be tapped is built on this, so that it has a role and dims under the finger. */
export function Pressable({ role = 'button', className, ...props }: PressableProps): ReactNode {
  const keys = role === 'checkbox' ? spaceKeyProps(props) : {};
  return <StatefulPressable role={role} {...keys} className={pressableClasses({ class: className })} {...props} />;
}
