import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { type Mask, useMaskedInputProps } from 'react-native-mask-input';

import { usePalette } from '@/lib/theme';

import { IconButton } from './button';
import { Icon } from './icon';
import { Search, TriangleAlert, X } from './icons';
import { Text } from './text';

const INPUT = 'min-h-12 rounded-lg border bg-card px-3 font-inter text-[16px] text-ink';

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon as={TriangleAlert} color="error" size={16} />
      </View>
      <Text variant="secondary" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  mask?: Mask;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, mask, value, onChangeText, ...props }: FieldProps): ReactNode {
  const palette = usePalette();
  const masked = useMaskedInputProps({ value, mask, onChangeText: (text) => onChangeText?.(text) });
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={hint}
        autoCorrect={false}
        placeholderTextColor={palette.muted}
        value={masked.value}
        onChangeText={masked.onChangeText}
        className={`${INPUT} ${error ? 'border-error' : 'border-edge'}`}
        {...props}
      />
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        className={`${INPUT} border-edge pl-10 pr-12`}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} />
      </View>
      {value ? (
        <IconButton
          label={t('common.clear')}
          icon={X}
          color="muted"
          onPress={() => onChangeText('')}
          className="absolute right-0"
        />
      ) : null}
    </View>
  );
}
