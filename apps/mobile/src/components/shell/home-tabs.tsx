import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { ChartColumn, HeartPulse, IdCard, List, Menu } from '@/components/ui/icons';
import { usePalette } from '@/lib/theme';

const TABS = [
  { name: 'index', title: 'timeline.title', icon: List },
  { name: 'aeds', title: 'aeds.title', icon: HeartPulse },
  { name: 'area', title: 'area.title', icon: ChartColumn },
  { name: 'passport', title: 'passport.title', icon: IdCard },
  { name: 'more', title: 'more.title', icon: Menu },
] as const;

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.info,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16, fontWeight: 'normal' },
        tabBarStyle: { height: 60 + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => <Icon as={icon} color={focused ? 'info' : 'muted'} size={24} />,
          }}
        />
      ))}
    </Tabs>
  );
}
