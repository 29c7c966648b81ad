import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View className="gap-1.5">
      <AppText size="sm" weight="semibold">
        {label}
      </AppText>
      {children}
      {errorMessage || hint ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          size="xs"
          color={errorMessage ? 'danger' : 'textMuted'}
        >
          {errorMessage || hint}
        </AppText>
      ) : null}
    </View>
  );
}
