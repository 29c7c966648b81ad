import { useColorScheme } from 'react-native';
import { THEMES, type Colors } from '@/constants/tokens';

/** For props that take a color and no class. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
