import { type ReactNode } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { formatCalendarDate } from '@/lib/format';
import { dateMask, readDate } from '@/lib/typed-input';

/** Digits together with the separators of dates and times. */
export const NUMBERS_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' } as const);

type FormFieldProps<Values extends FieldValues, Output> = FieldProps &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>, Output>, 'control' | 'name'>;

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Shows the order to type in, and then the date as it was understood, with the month in words. */
export function DateField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const reading = readDate(useWatch({ control: props.control, name: props.name }));
  return (
    <FormField
      {...props}
      mask={dateMask}
      keyboardType={NUMBERS_KEYBOARD}
      placeholder={t('input.datePlaceholder')}
      hint={'value' in reading ? formatCalendarDate(reading.value) : (props.hint ?? t('input.dateOrder'))}
    />
  );
}
