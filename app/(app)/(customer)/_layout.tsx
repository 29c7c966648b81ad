import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/components/navigation/screenOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function CustomerLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="(modals)/present/[id]" options={MODAL_OPTIONS} />
    </Stack>
  );
}
