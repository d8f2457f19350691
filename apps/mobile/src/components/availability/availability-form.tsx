import { type Availability, type AvailabilityBlock, isPaused } from '@cpr-alert/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ErrorBanner } from '@/components/common/banner';
import { DateField } from '@/components/common/form-fields';
import { useLeaveGuard } from '@/components/common/leave-guard';
import { Body, Footer, goBack } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { BellOff, Plus } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { SwitchRow } from '@/components/ui/toggles';
import { useAction } from '@/hooks/use-action';
import { toTypedDate } from '@/lib/typed-input';
import { availabilityForm } from '@/lib/typed-input-forms';
import { addHours, mergeBlocks, totalMinutes, WHOLE_WEEK } from '@/lib/week-grid';
import { currentMoment, useAvailabilityStore } from '@/stores/availability/store';

import { ExactHoursForm } from './exact-hours-form';
import { WeekGrid } from './week-grid';

const resolver = zodResolver(availabilityForm(() => currentMoment().date));
const AS_CHANGE = { shouldDirty: true };

interface AvailabilityFormProps {
  saved: Availability;
  /** Without this, saving goes back. */
  onContinue?: () => void;
}

export function AvailabilityForm({ saved, onContinue }: AvailabilityFormProps): ReactNode {
  const { t } = useTranslation();
  const saveAvailability = useAvailabilityStore((state) => state.save);
  const wasPaused = isPaused(saved, currentMoment());
  const { control, handleSubmit, setValue, getValues, reset, formState } = useForm({
    resolver,
    defaultValues: {
      blocks: mergeBlocks(saved.blocks),
      availableNow: saved.availableNow,
      pausedUntil: wasPaused ? toTypedDate(saved.pausedUntil) : '',
    },
  });
  const [blocks, availableNow, pausedUntil] = useWatch({ control, name: ['blocks', 'availableNow', 'pausedUntil'] });
  const setBlocks = (next: readonly AvailabilityBlock[]): void => setValue('blocks', [...next], AS_CHANGE);
  const [isTypingHours, setIsTypingHours] = useState(false);
  const guard = useLeaveGuard(formState.isDirty || isTypingHours);
  const save = useAction(
    handleSubmit(async (input) => {
      await saveAvailability(input);
      reset(getValues());
      if (onContinue) onContinue();
      else guard.leave(() => goBack('/home/more'));
    })
  );
  const isWholeWeek = totalMinutes(blocks) === totalMinutes(WHOLE_WEEK);

  // In place of the form, so that hours cannot be typed and then left out of the save.
  if (isTypingHours) {
    return (
      <>
        <ExactHoursForm onAdd={(hours) => setBlocks(addHours(blocks, hours))} onClose={() => setIsTypingHours(false)} />
        {guard.question}
      </>
    );
  }

  // A pause beats everything else here, so while there is one it comes first.
  const pause = (
    <Card>
      <DateField control={control} name="pausedUntil" label={t('availability.pause')} />
      <Text variant="secondary">{t('availability.pauseDetail')}</Text>
      {pausedUntil ? (
        <Button
          kind="outline"
          label={t('availability.endPause')}
          onPress={() => setValue('pausedUntil', '', { ...AS_CHANGE, shouldValidate: true })}
        />
      ) : null}
    </Card>
  );

  return (
    <>
      <Body>
        {wasPaused ? pause : null}
        <Card>
          <SwitchRow
            label={t('availability.now')}
            detail={t('availability.nowDetail')}
            value={availableNow}
            onChange={(value) => setValue('availableNow', value, AS_CHANGE)}
          />
        </Card>
        <Card className="px-3">
          <View className="flex-row items-center gap-2 pl-1">
            <View className="flex-1">
              <Heading variant="strong">{t('availability.week')}</Heading>
              <Text variant="secondary">{t('availability.zone', { zone: saved.timeZone.replaceAll('_', ' ') })}</Text>
            </View>
            <Button
              kind="link"
              label={t(isWholeWeek ? 'availability.clear' : 'availability.always')}
              onPress={() => setBlocks(isWholeWeek ? [] : WHOLE_WEEK)}
            />
          </View>
          <WeekGrid blocks={blocks} onChange={setBlocks} />
          <Button
            kind="outline"
            icon={Plus}
            label={t('availability.exact.open')}
            onPress={() => setIsTypingHours(true)}
          />
        </Card>
        {wasPaused ? null : pause}
      </Body>
      <Footer>
        {blocks.length === 0 && !availableNow ? (
          <Banner tone="warning" icon={BellOff} title={t('availability.nothingChosen')} />
        ) : null}
        <ErrorBanner message={save.error} />
        <Button label={t(onContinue ? 'common.continue' : 'common.save')} busy={save.busy} onPress={() => save.run()} />
      </Footer>
      {guard.question}
    </>
  );
}
