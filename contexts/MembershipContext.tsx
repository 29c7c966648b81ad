import { createContext, use } from 'react';
import type { Membership, Permission } from '@/types/api';

/** Provided by the business layout; null on every other screen. */
export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside app/(app)/business.');
  return membership;
}

export function useHasPermission(permission: Permission | 'owner'): boolean {
  const { role, permissions } = useMembership();
  return permission === 'owner' ? role === 'owner' : permissions.includes(permission);
}
