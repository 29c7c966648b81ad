import { useValue } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/components/navigation/screenOptions';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { CUSTOMER_PROFILE_ID, findActiveMembership } from '@/store/session';

export default function SignedInLayout(): ReactElement {
  const { session$ } = useStore();
  const profileId = useValue(session$.profileId);
  const isMember = useValue(() => findActiveMembership(session$.get()) !== undefined);
  useAccountRefresh();

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Protected guard={profileId === CUSTOMER_PROFILE_ID}>
        <Stack.Screen name="(customer)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="business" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={profileId === null}>
        <Stack.Screen name="(pages)/profiles" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="(modals)/invitation" options={MODAL_OPTIONS} />
      <Stack.Screen name="(modals)/create-business" options={MODAL_OPTIONS} />
    </Stack>
  );
}
