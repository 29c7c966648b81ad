import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Transaction } from '@/types/api';

export const TRANSACTION_KINDS = {
  issue: { icon: 'arrow-down', tone: 'success', isCredit: true },
  redeem: { icon: 'arrow-up', tone: 'primary', isCredit: false },
  reversedRedeem: { icon: 'arrow-up', tone: 'neutral', isCredit: false },
  cancel: { icon: 'close', tone: 'danger', isCredit: false },
  remainder: { icon: 'remove', tone: 'neutral', isCredit: false },
  reversal: { icon: 'arrow-undo', tone: 'success', isCredit: true },
  remainderReversal: { icon: 'arrow-undo', tone: 'success', isCredit: true },
} satisfies Record<string, { icon: IconName; tone: Tone; isCredit: boolean }>;

type TransactionKind = keyof typeof TRANSACTION_KINDS;

/** The type, refined as people see it: a single-use remainder is not a cancellation. */
export function getTransactionKind({ type, reason, reversedType, isReversed }: Transaction): TransactionKind {
  if (reason === 'single_use') return 'remainder';
  if (reversedType === 'cancel') return 'remainderReversal';
  return type === 'redeem' && isReversed ? 'reversedRedeem' : type;
}
