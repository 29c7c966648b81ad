import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Dialog, type DialogContent } from '@/components/ui/Dialog';
import { useStore } from './RuntimeContext';

/** Resolves to true when the user confirms. */
type Confirm = (content: DialogContent) => Promise<boolean>;

const DialogContext = createContext<Confirm | null>(null);

export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<{
    content: DialogContent;
    resolve(isConfirmed: boolean): void;
  } | null>(null);
  const confirm = useCallback<Confirm>(
    (content) => new Promise((resolve) => setDialog({ content, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  // A question asked in one profile is not left open in another, or after sign-out.
  const { session$ } = useStore();
  const cancelDialog = useEffectEvent(() => closeDialog(false));
  useEffect(() => session$.profileId.onChange(() => cancelDialog()), [session$]);

  return (
    <DialogContext value={confirm}>
      {children}
      {dialog && <Dialog {...dialog.content} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = use(DialogContext);
  if (!confirm) throw new Error('DialogHost is missing above this component.');
  return confirm;
}
