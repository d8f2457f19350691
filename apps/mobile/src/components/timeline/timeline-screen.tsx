import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { CardList } from '@/components/common/card-list';
import { Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { Siren } from '@/components/ui/icons';
import { useRefresh } from '@/hooks/use-refresh';
import { useLedgerStore } from '@/stores/calls/store';

import { ReachBanner } from './reach-banner';
import { TimelineEntry } from './timeline-entry';

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const calls = useLedgerStore();
  const pull = useRefresh(calls.refresh);
  return (
    <Screen title={t('timeline.title')}>
      <CardList
        {...pull}
        data={calls.data ?? []}
        renderItem={({ item }) => <TimelineEntry call={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <ReachBanner />
            <LastUpdated from={calls} />
          </View>
        }
        ListEmptyComponent={
          <Loaded from={calls}>
            {() => <EmptyView icon={Siren} title={t('timeline.empty')} detail={t('timeline.emptyDetail')} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
