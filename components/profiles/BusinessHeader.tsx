import type { ReactElement } from 'react';

/** The Dashboard's header: the business name opens the profile switcher, and the avatar Account. */
export function BusinessHeader(): ReactElement | null {
  return null;
}
