import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField, NUMBERS_KEYBOARD } from '@/components/common/form-fields';
import { Body, Footer } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Pressable } from '@/components/ui/pressable';
import { Heading, Text } from '@/components/ui/text';
import { formatWeekday } from '@/lib/format';
import { hoursForm } from '@/lib/typed-input-forms';
import { WEEKDAYS, type WeeklyHours } from '@/lib/week-grid';

interface ExactHoursFormProps {
  onAdd: (hours: WeeklyHours) => void;
  onClose: () => void;
}

export function ExactHoursForm({ onAdd, onClose }: ExactHoursFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(hoursForm),
    defaultValues: { weekdays: [], from: '', until: '' },
  });
  const { field: days, fieldState } = useController({ control, name: 'weekdays' });
  const submit = handleSubmit((hours) => {
    onAdd(hours);
    onClose();
  });

  return (
    <>
      <Body>
        <Heading>{t('availability.exact.title')}</Heading>
        <View className="flex-row flex-wrap gap-2">
          {WEEKDAYS.map((weekday) => {
            const isChosen = days.value.includes(weekday);
            return (
              <Pressable
                key={weekday}
                role="checkbox"
                aria-checked={isChosen}
                aria-label={formatWeekday(weekday, 'EEEE')}
                onPress={() =>
                  days.onChange(isChosen ? days.value.filter((day) => day !== weekday) : [...days.value, weekday])
                }
                className={`min-h-12 min-w-14 items-center justify-center rounded-lg border px-2 ${isChosen ? 'border-info bg-info' : 'border-edge bg-card'}`}
              >
                <Text variant="label" color={isChosen ? 'card' : 'ink'}>
                  {formatWeekday(weekday, 'EEE')}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <FieldError message={fieldState.error?.message} />
        <View className="flex-row gap-3">
          {(['from', 'until'] as const).map((name) => (
            <View key={name} className="flex-1">
              <FormField
                control={control}
                name={name}
                label={t(`availability.exact.${name}`)}
                placeholder={t('input.timePlaceholder')}
                keyboardType={NUMBERS_KEYBOARD}
              />
            </View>
          ))}
        </View>
        <Text variant="secondary">{t('availability.exact.detail')}</Text>
      </Body>
      <Footer>
        <View className="flex-row gap-3">
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} className="flex-1" />
          <Button label={t('availability.exact.add')} onPress={() => submit()} className="flex-1" />
        </View>
      </Footer>
    </>
  );
}
