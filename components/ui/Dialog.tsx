import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { SCRIM } from '@/constants/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

export interface DialogContent {
  title: string;
  message: string;
  /** Names the action, and its amount if it has one. */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}: DialogContent & { onClose(isConfirmed: boolean): void }): ReactElement {
  const { t } = useTranslation();
  // An open keyboard would cover the buttons, and the first tap on one would only close it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose(false)}
    >
      <ScrollView
        style={{ backgroundColor: SCRIM }}
        contentContainerClassName="grow justify-center px-6 py-12"
      >
        <View
          onAccessibilityEscape={() => onClose(false)}
          className="w-full max-w-sm gap-2.5 self-center rounded-ticket border border-inverse-divider bg-surface-inverse p-6"
        >
          <AppText role="heading" size="lg" weight="semibold" color="onInverse">
            {title}
          </AppText>
          <AppText size="sm" color="onInverseMuted" className="mb-3">
            {message}
          </AppText>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button
            variant="inverse"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}
