import { StyleSheet } from 'react-native';

import { NO_VALUE } from '../core/timing/format';
import { fontFamily } from '../theme/typography';
import { AppText, type AppTextProps } from './AppText';

export const LINE_HEIGHT_RATIO = 1.2;

/** Text of this size is already large, so the system's font scale does not enlarge a figure past it. */
const MAX_SCALED_SIZE = 32;

interface FigureProps extends Omit<AppTextProps, 'children' | 'variant'> {
  /** Null shows a dash. */
  value: string | null;
  size: number;
}

/** A number in tabular digits, which keep their position as the value changes. */
export function Figure({ value, size, color, style, ...textProps }: FigureProps) {
  return (
    <AppText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_SIZE / size)}
      numberOfLines={1}
      {...textProps}
      color={value === null ? 'onSurfaceVariant' : color}
      style={[styles.figure, { fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }, style]}
    >
      {value ?? NO_VALUE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: {
    fontFamily: fontFamily.figure,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
