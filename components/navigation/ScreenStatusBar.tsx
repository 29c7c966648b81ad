import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { WHITE } from '@/constants/tokens';
import { getTextColorOn } from '@/utils/contrast';

/** For a screen whose top is not the theme's background. Applies only while the screen is focused. */
export function ScreenStatusBar({ backgroundColor }: { backgroundColor: string }): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar style={getTextColorOn(backgroundColor) === WHITE ? 'light' : 'dark'} />
  ) : null;
}
