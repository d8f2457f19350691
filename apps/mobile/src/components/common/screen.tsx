import { type Href, router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { ArrowLeft } from '@/components/ui/icons';
import { Heading } from '@/components/ui/text';

import { OfflineBanner } from './offline-banner';

/** Keeps the focused field and its message above the footer, which rides on the keyboard. */
const FIELD_CLEARANCE = 140;

/** After a reload in a browser there is nothing to go back to, so the screen names its parent. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

interface ScreenProps {
  title: string;
  /** Gives the header a back button. */
  parent?: Href;
  /** At the end of the header. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The page, its header and the no-network banner. */
export function Screen({ title, parent, aside, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View className="border-b border-line bg-card" style={{ paddingTop: insets.top }}>
        <View className={`min-h-14 flex-row items-center pr-4 ${parent ? 'pl-1' : 'pl-4'}`}>
          {parent ? <IconButton label={t('common.back')} icon={ArrowLeft} onPress={() => goBack(parent)} /> : null}
          <Heading variant={parent || aside ? 'heading' : 'subtitle'} className="flex-1">
            {title}
          </Heading>
          {aside}
        </View>
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** Scrolling content in the page's gutter. */
export function Body({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-4 p-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** The screen's main action, always in reach: clear of the home bar, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="gap-2 border-t border-line bg-card px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** For a screen outside the tabs that has no footer. */
export function HomeBarSpace(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
