import { useEffect } from 'react';
import { useServices } from '@/contexts/RuntimeContext';

export function useRaisedBrightness(isRaised: boolean): void {
  const { brightness } = useServices();
  useEffect(() => {
    if (!isRaised) return;
    void brightness.raise();
    return () => void brightness.restore();
  }, [brightness, isRaised]);
}
