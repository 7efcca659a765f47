import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const MIN_TALL_HEIGHT = 740;
const MIN_MEDIUM_HEIGHT = 500;

/** A `short` screen, as above the keyboard, has room for only the field and its Save button. */
export function useHeightClass() {
  const [heightClass, setHeightClass] = useState<'short' | 'medium' | 'tall'>('tall');

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height >= MIN_TALL_HEIGHT) {
      setHeightClass('tall');
    } else {
      setHeightClass(layout.height >= MIN_MEDIUM_HEIGHT ? 'medium' : 'short');
    }
  }

  return { heightClass, onLayout };
}
