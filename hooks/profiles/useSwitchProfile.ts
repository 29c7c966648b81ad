import { useNavigation } from 'expo-router';
import { useStore } from '@/contexts/RuntimeContext';

/** Returns a function that opens a profile on its first screen, with no screen of another behind it. */
export function useSwitchProfile(): (profileId: string) => void {
  const store = useStore();
  const navigation = useNavigation('/(app)');
  return (profileId) => {
    navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'index' }] } });
    store.selectProfile(profileId);
    store.session$.revokedBusinessName.set(null);
    void store.refreshAccount();
  };
}
