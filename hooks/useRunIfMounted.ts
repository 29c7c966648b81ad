import { useEffect, useRef } from 'react';

/**
 * Returns a function that runs `callback` unless the component has unmounted. Navigation after an
 * answer goes through it, because a user who has left meanwhile would lose another screen.
 */
export function useRunIfMounted(): (callback: () => void) => void {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return (callback) => {
    if (isMounted.current) callback();
  };
}
