import type { ReactElement } from 'react';
import { DeletionRequest } from '@/components/account/DeletionRequest';
import { PendingDeletion } from '@/components/account/PendingDeletion';
import { useAccount } from '@/hooks/useAccount';

export default function DeleteAccountScreen(): ReactElement | null {
  const user = useAccount()?.user;
  if (!user) return null;
  return user.erasureDueAt ? <PendingDeletion erasureDueAt={user.erasureDueAt} /> : <DeletionRequest />;
}
