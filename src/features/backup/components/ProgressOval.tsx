import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  createOval,
  createTrackPath,
  MAP_ASPECT_RATIO,
  MAP_HEIGHT,
  MAP_WIDTH,
} from '../../../components/trackMap/oval';
import type { ColorName } from '../../../theme/colors';
import { useAppTheme } from '../../../theme/theme';

const STROKE_WIDTH = 14;
const OVAL = createOval(STROKE_WIDTH);
const TRACK_PATH = createTrackPath(OVAL, 0, OVAL.perimeter);
const WIDTH = 224;

interface ProgressOvalProps extends PropsWithChildren {
  /** From 0 to 1: how much of the track is drawn in `color`, in skating direction. */
  fraction: number;
  color: ColorName;
}

/** `children` are shown in the infield. */
export function ProgressOval({ fraction, color, children }: ProgressOvalProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.oval}>
      <Svg
        aria-hidden
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeWidth={STROKE_WIDTH}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path d={TRACK_PATH} stroke={colors.outlineVariant} />
        <Path d={createTrackPath(OVAL, 0, fraction * OVAL.perimeter)} stroke={colors[color]} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  oval: {
    alignItems: 'center',
    height: WIDTH / MAP_ASPECT_RATIO,
    justifyContent: 'center',
    width: WIDTH,
  },
});
