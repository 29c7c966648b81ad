import type { ReactElement } from 'react';

/** Pending invitations and the notice of an ended membership, at the top of the Wallet. */
export function ProfileNotices(): ReactElement | null {
  return null;
}
