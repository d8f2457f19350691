import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { type Glyph, Icon } from '@/components/ui/icon';
import { CloudOff } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';

interface EmptyViewProps {
  icon: Glyph;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function EmptyView({ icon, title, detail, children }: EmptyViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-3 rounded-full bg-line/60 p-6">
        <Icon as={icon} size={48} />
      </View>
      <Heading variant="subtitle" className="text-center">
        {title}
      </Heading>
      <Text color="muted" className="mb-3 text-center">
        {detail}
      </Text>
      {children}
    </View>
  );
}

export function FailureView({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView icon={CloudOff} title={t('common.loadFailed')} detail={message}>
      <Button kind="outline" label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}

export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator size="large" color={palette.muted} aria-label={t('common.loading')} />
      <Text variant="secondary" aria-hidden>
        {t('common.loading')}
      </Text>
    </View>
  );
}
