import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { interpretMoneyEdit, isKeystroke } from '@/utils/money';
import { TextField, type TextFieldProps } from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** In cents; null when empty. */
  value: number | null;
  onChange(cents: number | null): void;
}

/** Digits fill from the right, and pasted text is parsed as an amount. */
export function MoneyField({ value, onChange, errorMessage, ...fieldProps }: MoneyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [editErrorMessage, setEditErrorMessage] = useState<string>();
  const text = value === null ? '' : formatMoney(value);
  // During fast typing, a key reaches the native input before the formatted `text` has replaced this.
  const lastTypedText = useRef('');

  function handleChange(nextText: string): void {
    const previousText = isKeystroke(lastTypedText.current, nextText) ? lastTypedText.current : text;
    lastTypedText.current = isKeystroke(previousText, nextText) ? nextText : '';
    const edit = interpretMoneyEdit(previousText, nextText);
    setEditErrorMessage('error' in edit ? t(`errors.errorReasons.${edit.error}`) : undefined);
    if ('cents' in edit) onChange(edit.cents || null);
  }

  return (
    <TextField
      inputMode="numeric"
      placeholder={formatMoney(0)}
      selectTextOnFocus
      {...fieldProps}
      value={text}
      onChange={handleChange}
      errorMessage={editErrorMessage ?? errorMessage}
    />
  );
}
