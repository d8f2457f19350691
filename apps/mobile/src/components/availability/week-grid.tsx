import { type AvailabilityBlock, MINUTES_PER_DAY } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Check } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatMinuteOfDay, formatWeekday } from '@/lib/format';
import { blocksWithin, coverageOf, DAY_PARTS, toggleCell, WEEKDAYS } from '@/lib/week-grid';

interface WeekGridProps {
  blocks: readonly AvailabilityBlock[];
  onChange: (blocks: AvailabilityBlock[]) => void;
}

const CHECKED = { none: false, part: 'mixed', all: true } as const;

const hoursOf = ({ startMinute, endMinute }: Omit<AvailabilityBlock, 'weekday'>): string =>
  `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;

function Cell({
  blocks,
  onChange,
  cell,
  label,
}: WeekGridProps & { cell: AvailabilityBlock; label: string }): ReactNode {
  const coverage = coverageOf(blocks, cell);
  const share = (minutes: number): DimensionValue => `${(100 * minutes) / (cell.endMinute - cell.startMinute)}%`;
  return (
    <Pressable
      role="checkbox"
      aria-checked={CHECKED[coverage]}
      aria-label={label}
      onPress={() => onChange(toggleCell(blocks, cell))}
      className={`h-11 flex-1 items-center justify-center overflow-hidden rounded-md border bg-page ${coverage === 'none' ? 'border-edge/50' : 'border-info'}`}
    >
      {blocksWithin(blocks, cell).map(({ startMinute, endMinute }) => (
        <View
          key={startMinute}
          className="absolute inset-y-0 bg-info"
          style={{ left: share(startMinute - cell.startMinute), width: share(endMinute - startMinute) }}
        />
      ))}
      {coverage === 'all' ? <Icon as={Check} color="card" size={18} /> : null}
    </Pressable>
  );
}

function DayRow({ weekday, ...grid }: WeekGridProps & { weekday: number }): ReactNode {
  const { t } = useTranslation();
  const hasExactHours = DAY_PARTS.some((part) => coverageOf(grid.blocks, { ...part, weekday }) === 'part');
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1">
        <Text variant="label" className="w-10" numberOfLines={1} adjustsFontSizeToFit aria-hidden>
          {formatWeekday(weekday, 'EEE')}
        </Text>
        {DAY_PARTS.map(({ name, ...minutes }) => (
          <Cell
            key={name}
            {...grid}
            cell={{ weekday, ...minutes }}
            label={`${formatWeekday(weekday, 'EEEE')} ${t(`availability.parts.${name}`)}, ${hoursOf(minutes)}`}
          />
        ))}
      </View>
      {hasExactHours ? (
        <Text variant="meta" className="pb-1 pl-11">
          {blocksWithin(grid.blocks, { weekday, startMinute: 0, endMinute: MINUTES_PER_DAY }).map(hoursOf).join(', ')}
        </Text>
      ) : null}
    </View>
  );
}

/** A row per weekday. A cell is filled as far as its hours are chosen, so exact hours show too. */
export function WeekGrid(props: WeekGridProps): ReactNode {
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row gap-1 pl-11">
        {DAY_PARTS.map(({ name, startMinute, endMinute }) => (
          <Text key={name} variant="meta" className="flex-1 text-center">
            {startMinute / 60}–{endMinute / 60}
          </Text>
        ))}
      </View>
      {WEEKDAYS.map((weekday) => (
        <DayRow key={weekday} weekday={weekday} {...props} />
      ))}
    </View>
  );
}
