import { useValue } from '@legendapp/state/react';
import { useStore } from '@/contexts/RuntimeContext';
import type { Account } from '@/types/api';

/** Null when signed out, which a signed-in screen sees for one render before it unmounts. */
export function useAccount(): Account | null {
  return useValue(useStore().session$.account);
}
