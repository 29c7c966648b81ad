import { useValue } from '@legendapp/state/react';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from '@/contexts/RuntimeContext';
import { CUSTOMER_PROFILE_ID } from '@/store/session';

/** Leads to the active profile's first screen. A route whose guard fails falls back to this one. */
export default function StartRedirect(): ReactElement {
  const profileId = useValue(useStore().session$.profileId);
  if (profileId === null) return <Redirect href="/profiles" />;
  return <Redirect href={profileId === CUSTOMER_PROFILE_ID ? '/wallet' : '/business/dashboard'} />;
}
