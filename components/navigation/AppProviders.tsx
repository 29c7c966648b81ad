import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { THEMES } from '@/constants/tokens';
import { DialogHost } from '@/contexts/DialogContext';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEMES.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.background } },
};

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={useColorScheme() === 'dark' ? NAVIGATION_THEMES.dark : NAVIGATION_THEMES.light}>
        <StatusBar style="auto" />
        <KeyboardProvider>
          <DialogHost>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </DialogHost>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
