import { useLayoutSize } from '../../../hooks/useLayoutSize';

const MIN_TALL_HEIGHT = 740;
const MIN_MEDIUM_HEIGHT = 500;

function classifyHeight(height: number): 'short' | 'medium' | 'tall' {
  if (height >= MIN_TALL_HEIGHT) {
    return 'tall';
  }
  return height >= MIN_MEDIUM_HEIGHT ? 'medium' : 'short';
}

/** A `short` screen, as above the keyboard, has room for only the field and its Save button. */
export function useHeightClass() {
  const { height, onLayout } = useLayoutSize({ width: 360, height: MIN_TALL_HEIGHT });
  return { heightClass: classifyHeight(height), onLayout };
}
