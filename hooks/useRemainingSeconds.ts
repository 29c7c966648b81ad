import { useEffect, useState } from 'react';

/** Whole seconds until `deadline`, a `Date.now()` value. Re-renders its component once a second. */
export function useRemainingSeconds(deadline: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer = setTimeout(function updateTime() {
      const currentTime = Date.now();
      setNow(currentTime);
      if (currentTime < deadline) timer = setTimeout(updateTime, (deadline - currentTime) % 1000 || 1000);
    });
    return () => clearTimeout(timer);
  }, [deadline]);

  return Math.max(0, Math.ceil((deadline - now) / 1000));
}
