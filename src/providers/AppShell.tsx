import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastHost } from '@/components/ui/Toast';
import { useAppState } from '@/store/AppProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { PALETTES } from '@/theme/tokens';
import { useAppFonts } from '@/theme/useAppFonts';

/** Provides the theme, fonts, keyboard handling, dialogs and toasts. */
export function AppShell({ children }: { children: ReactNode }) {
  const theme = useAppState((state) => state.records.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const areFontsReady = useAppFonts();

  useEffect(() => {
    // Applies the theme to system UI, such as the keyboard and the share sheet.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].canvas);
  }, [scheme]);

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ConfirmationProvider>{children}</ConfirmationProvider>
          <ToastHost />
          <DoubleTapGuard />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
