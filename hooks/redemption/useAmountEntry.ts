import { useState } from 'react';
import type { Voucher } from '@/types/api';

type EntryField = 'bill' | 'amount';

export interface AmountEntry {
  /** Undefined when the voucher has no minimum spend, and so needs no bill. */
  billCents: number | undefined;
  amountCents: number;
  /** The largest debit that the balance, the maximum per use and the bill allow. */
  maxAmountCents: number;
  activeField: EntryField;
  selectField(field: EntryField): void;
  /** Applies a keypad key to the active field. */
  editActiveField(edit: (cents: number) => number): void;
  fillMaxAmount(): void;
}

/** With a bill, the amount follows the largest allowed debit until the cashier types one. */
export function useAmountEntry({ balanceCents, rules }: Voucher): AmountEntry {
  const isBillRequired = rules.minSpendCents !== null;
  const [activeField, setActiveField] = useState<EntryField>(isBillRequired ? 'bill' : 'amount');
  const [billCents, setBillCents] = useState(0);
  const [typedAmountCents, setTypedAmountCents] = useState<number | null>(isBillRequired ? null : 0);
  const maxAmountCents = Math.min(
    balanceCents,
    rules.maxPerUseCents ?? Infinity,
    isBillRequired ? billCents : Infinity,
  );

  return {
    billCents: isBillRequired ? billCents : undefined,
    amountCents: typedAmountCents ?? maxAmountCents,
    maxAmountCents,
    activeField,
    selectField: setActiveField,
    editActiveField(edit) {
      if (activeField === 'bill') setBillCents(edit);
      else setTypedAmountCents((cents) => edit(cents ?? 0));
    },
    fillMaxAmount: () => setTypedAmountCents(null),
  };
}
