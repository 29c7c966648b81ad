import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import type { Brightness } from '../types';

export function createBrightness(): Brightness {
  let previousLevel: number | null = null;
  // Calls run in order, so that a quick raise and restore cannot end raised.
  let queue = Promise.resolve();
  const enqueue = (operation: () => Promise<void>): Promise<void> => {
    // The QR code still scans at the normal brightness, so a failure is not reported.
    queue = queue.then(operation).catch(() => undefined);
    return queue;
  };

  return {
    raise: () =>
      enqueue(async () => {
        previousLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(1);
      }),
    restore: () =>
      enqueue(async () => {
        if (previousLevel === null) return;
        // Android overrides the level for this window only; iOS changes the system's.
        await (Platform.OS === 'android'
          ? restoreSystemBrightnessAsync()
          : setBrightnessAsync(previousLevel));
        previousLevel = null;
      }),
  };
}
