import { StatusBar } from 'expo-status-bar';
import { type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/common/offline-banner';
import { Footer } from '@/components/common/screen';

interface AlarmPageProps {
  /** Filled in the alarm's red, edge to edge. */
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Only the answers are pinned, so that large text cannot push the address out of reach. */
export function AlarmPage({ header, footer, children }: AlarmPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <StatusBar style="light" />
      <View className="bg-alarm" style={{ height: insets.top }} />
      <ScrollView bounces={false} className="flex-1">
        <View className="gap-3 bg-alarm p-4">{header}</View>
        <OfflineBanner />
        <View className="gap-3 p-4">{children}</View>
      </ScrollView>
      <Footer>{footer}</Footer>
    </View>
  );
}
