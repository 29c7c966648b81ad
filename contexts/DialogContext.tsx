import { createContext, use, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Dialog, type DialogContent } from '@/components/ui/Dialog';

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
