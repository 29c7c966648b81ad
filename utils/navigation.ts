import { router } from 'expo-router';

/** A screen opened by a link has no screen behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
