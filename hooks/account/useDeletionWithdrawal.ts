import { useServices, useStore } from '@/contexts/RuntimeContext';
import { getData } from '@/services/api/client';
import { useSubmit, type Submission } from '../useSubmit';

export function useDeletionWithdrawal(onWithdraw?: () => void): Submission<void> {
  const store = useStore();
  const { haptics } = useServices();
  return useSubmit(async ({ api }) => {
    store.setAccount(await api.DELETE('/me/deletion-request').then(getData));
    haptics.signalSuccess();
    onWithdraw?.();
  });
}
