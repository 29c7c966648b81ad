import { useValue } from '@legendapp/state/react';
import { useStore } from '@/contexts/RuntimeContext';

export function useIsOnline(): boolean {
  return useValue(useStore().isOnline$);
}
