import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Empties the field that `fieldLabel` names. */
export function ClearButton({ fieldLabel, onPress }: { fieldLabel: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      name="close-circle"
      size={20}
      color="textMuted"
      label={`${t('common.clear')}: ${fieldLabel}`}
      onPress={onPress}
    />
  );
}
