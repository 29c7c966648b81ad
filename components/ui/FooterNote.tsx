import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** One sentence next to a button, such as why it is disabled. */
export function FooterNote({ children }: { children: string }): ReactElement {
  return (
    <AppText size="sm" color="textMuted" className="text-center">
      {children}
    </AppText>
  );
}
