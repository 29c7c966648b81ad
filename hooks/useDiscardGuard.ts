import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogContent } from '@/components/ui/Dialog';
import { useConfirm } from '@/contexts/DialogContext';
import { useRunIfMounted } from './useRunIfMounted';

interface DiscardGuard {
  /** Calls `navigate` after a save, without the question. Does nothing if the user has left already. */
  leaveScreen(navigate: () => void): void;
}

/** Asks before the user leaves unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean, dialog?: DialogContent): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runIfMounted = useRunIfMounted();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
        ...dialog,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    leaveScreen(navigate) {
      isLeavingAllowed.current = true;
      runIfMounted(navigate);
    },
  };
}
