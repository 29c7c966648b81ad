import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface Overflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Whether the content of the scroll view that takes `scrollViewProps` is taller than its viewport. */
export function useOverflow(): Overflow {
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = Math.round(height);
    setIsOverflowing(heights.current.content > heights.current.viewport);
  }

  return {
    isOverflowing,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => updateHeight('viewport', nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => updateHeight('content', height),
    },
  };
}
