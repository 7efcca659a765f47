import { Path } from 'react-native-svg';

import { darkColors } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import { Illustration } from './Illustration';

const VIEW_SIZE = { width: 224, height: 132 };
const STROKE_WIDTH = 12;

/** The oval track with its four sections and the finish line. Its gold is the same in both themes. */
export function AppLogo({ width }: { width: number }) {
  const { colors } = useAppTheme();
  return (
    <Illustration width={width} viewSize={VIEW_SIZE} fill="none" strokeWidth={STROKE_WIDTH}>
      <Path d="M62 10a56 56 0 0 0 0 112M162 10a56 56 0 0 1 0 112" stroke={colors.primary} />
      <Path d="M66 10h92" stroke={colors.fastest} />
      <Path d="M66 122h92" stroke={darkColors.bestLap} />
      <Path d="M160 112v20" stroke={colors.onSurface} strokeWidth={3} />
    </Illustration>
  );
}
