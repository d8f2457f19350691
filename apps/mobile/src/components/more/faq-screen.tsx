import { type FaqItem } from '@cpr-alert/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { Body, HomeBarSpace, Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { Card } from '@/components/ui/card';
import { SearchField } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { ChevronDown, ChevronUp, CircleQuestionMark, Search } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRefresh } from '@/hooks/use-refresh';
import { useFaqStore } from '@/stores/faq/store';

const folded = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Every word must occur, in any order, case or accent. */
function search(items: FaqItem[], query: string): FaqItem[] {
  const words = folded(query).match(/[\p{L}\p{N}]+/gu) ?? [];
  return items.filter(({ question, answer }) => words.every((word) => folded(`${question} ${answer}`).includes(word)));
}

function FaqCard({ item }: { item: FaqItem }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card className="gap-0 p-0">
      <Pressable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <Text variant="strong" className="flex-1">
          {item.question}
        </Text>
        <Icon as={isOpen ? ChevronUp : ChevronDown} />
      </Pressable>
      {isOpen ? <Text className="px-4 pb-4">{item.answer}</Text> : null}
    </Card>
  );
}

export function FaqScreen(): ReactNode {
  const { t } = useTranslation();
  const faq = useFaqStore();
  useRefresh(faq.refresh);
  const [query, setQuery] = useState('');
  const found = search(faq.data ?? [], query);

  return (
    <Screen title={t('faq.title')} parent="/home/more">
      <Loaded from={faq}>
        {(items) =>
          items.length === 0 ? (
            <EmptyView icon={CircleQuestionMark} title={t('faq.empty')} detail={t('faq.emptyDetail')} />
          ) : (
            <Body>
              <SearchField label={t('faq.search')} value={query} onChangeText={setQuery} />
              <LastUpdated from={faq} />
              <View className="gap-2">
                {found.map((item) => (
                  <FaqCard key={item.id} item={item} />
                ))}
              </View>
              {found.length === 0 ? (
                <EmptyView icon={Search} title={t('faq.noMatch')} detail={t('faq.noMatchDetail')} />
              ) : null}
              <HomeBarSpace />
            </Body>
          )
        }
      </Loaded>
    </Screen>
  );
}
