import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogContent } from '@/components/ui/Dialog';
import { useConfirm } from '@/contexts/DialogContext';

/** Asks before the user leaves unsaved edits. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(hasUnsavedEdits: boolean, dialog?: DialogContent): { allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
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
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
