import type { ReactElement } from 'react';

/** Offers, in the Wallet, to add a name and a phone. */
export function ProfilePrompt(): ReactElement | null {
  return null;
}
