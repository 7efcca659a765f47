import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns the size of the view that gets `onLayout`, and `initialSize` until it is measured. */
export function useLayoutSize(initialSize: Size) {
  const [size, setSize] = useState(initialSize);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a width of 0.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return { ...size, onLayout };
}
