import { type ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';

import { usePalette } from '@/lib/theme';

import { Icon } from './icon';
import { Check } from './icons';
import { Pressable } from './pressable';
import { Text } from './text';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded border-2 ${value ? 'border-info bg-info' : 'border-edge bg-card'}`}
      >
        {value ? <Icon as={Check} color="card" size={18} /> : null}
      </View>
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}

/** The whole row switches, as the switch alone is a small target. A screen reader meets only the switch. */
export function SwitchRow({ label, detail, value, onChange }: ToggleProps & { detail: string }): ReactNode {
  const palette = usePalette();
  // react-native-web has its own name for the colour of the thumb when on.
  const thumb = { thumbColor: palette.white, activeThumbColor: palette.white };
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-1 gap-0.5"
      >
        <Text variant="strong">{label}</Text>
        <Text variant="secondary">{detail}</Text>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.edge, true: palette.go }}
        style={Platform.select({ web: { height: 28, width: 52 } })}
        {...thumb}
      />
    </View>
  );
}
