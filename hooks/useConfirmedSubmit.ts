import type { DialogContent } from '@/components/ui/Dialog';
import { useConfirm } from '@/contexts/DialogContext';
import { useSubmit, type Submission, type SubmitContext } from './useSubmit';

/** `useSubmit` behind a dialog: `action` runs only if the user confirms. */
export function useConfirmedSubmit<Input = void>(
  getDialog: (input: Input) => DialogContent,
  action: (context: SubmitContext, input: Input) => Promise<unknown>,
): Submission<Input> {
  const confirm = useConfirm();
  const submission = useSubmit(action);
  return {
    ...submission,
    async submit(input) {
      if (await confirm(getDialog(input))) await submission.submit(input);
    },
  };
}
