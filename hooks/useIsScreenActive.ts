import { useIsFocused } from 'expo-router';
import { useIsForeground } from './useIsForeground';

/** True while the user can see this screen. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
