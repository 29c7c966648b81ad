import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { useIsForeground } from '../useIsForeground';

export type CameraPermission = 'checking' | 'granted' | 'denied';

/** Prompts once, and checks again on each return to the app, which may be from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission>('checking');
  const hasPrompted = useRef(false);

  useEffect(() => {
    async function checkPermission(): Promise<boolean> {
      if (await camera.hasPermission()) return true;
      if (hasPrompted.current) return false;
      hasPrompted.current = true;
      return camera.requestPermission();
    }
    if (isForeground) {
      checkPermission().then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
  }, [camera, isForeground]);

  return permission;
}
