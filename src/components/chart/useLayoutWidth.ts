import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A chart's width on a common phone, which is used until the first layout. */
const INITIAL_WIDTH = 300;

export function useLayoutWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return { width, onLayout };
}
