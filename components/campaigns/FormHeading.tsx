import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

/** Starts a group of fields in a long form. */
export function FormHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" size="lg" weight="semibold" className="-mb-1 mt-3">
      {children}
    </AppText>
  );
}
