import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';
import { useIsDark } from '@/lib/theme-scheme';
import { startApp } from '@/stores/app/start';

import { RootStack } from './root-stack';

export function AppRoot(): ReactNode {
  useEffect(() => startApp(), []);
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { page, card, line, ink, info } = usePalette();
  const theme = { ...base, colors: { ...base.colors, background: page, card, border: line, text: ink, primary: info } };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            {hasFonts || fontError ? <RootStack /> : null}
          </ThemeProvider>
        </KeyboardProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
