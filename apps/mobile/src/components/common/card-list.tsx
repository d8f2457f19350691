import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { View } from 'react-native';

const Gap = (): ReactNode => <View className="h-2" />;

export function CardList<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ padding: 16 }}
      // By default the list holds its place when a row is added on top, which would hide the newest call.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
