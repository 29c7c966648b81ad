import { useValue } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/components/navigation/screenOptions';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import { findActiveMembership } from '@/store/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function BusinessLayout(): ReactElement | null {
  const { session$ } = useStore();
  const membership = useValue(() => findActiveMembership(session$.get()));
  if (!membership) return null;
  const { businessId, role, permissions } = membership;

  return (
    // The key discards every screen's state when the business changes.
    <MembershipContext key={businessId} value={membership}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={permissions.includes('validate')}>
          <Stack.Screen name="(modals)/validate" options={MODAL_OPTIONS} />
          <Stack.Screen name="(pages)/transactions" />
        </Stack.Protected>
        <Stack.Protected guard={permissions.includes('issue')}>
          <Stack.Screen name="(pages)/vouchers/[id]" />
          <Stack.Screen name="(modals)/issue" options={MODAL_OPTIONS} />
          <Stack.Screen name="(modals)/bulk-issue" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={permissions.includes('campaigns')}>
          <Stack.Screen name="(pages)/campaigns/[id]" />
          <Stack.Screen name="(modals)/campaign-editor" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={permissions.includes('purchases')}>
          <Stack.Screen name="(pages)/purchases/[id]" />
          <Stack.Screen name="(modals)/new-purchase" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={role === 'owner'}>
          <Stack.Screen name="(pages)/members" />
          <Stack.Screen name="(modals)/member-editor" options={MODAL_OPTIONS} />
          <Stack.Screen name="(pages)/settings" />
          <Stack.Screen name="(pages)/pix" />
          <Stack.Screen name="(pages)/reports" />
        </Stack.Protected>
      </Stack>
    </MembershipContext>
  );
}
