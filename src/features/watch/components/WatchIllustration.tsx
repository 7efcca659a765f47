import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import type { ColorName } from '../../../theme/colors';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';

const WIDTH = 248;
const HEIGHT = 112;
const BADGE_SIZE = 36;

interface WatchIllustrationProps {
  /** The symbol on the line between the devices. */
  icon: IconName;
  color: ColorName;
  isConnected: boolean;
  isAppOnWatch: boolean;
}

/** A phone and a watch, each with the oval track on its display when it has the app. */
export function WatchIllustration(props: WatchIllustrationProps) {
  const { icon, color, isConnected, isAppOnWatch } = props;
  const { colors } = useAppTheme();
  const casing = { fill: colors.background, stroke: colors.outline, strokeWidth: 3 };
  const track = { fill: 'none', stroke: colors.primary, strokeWidth: 4, width: 34, height: 20 };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line
          x1={76}
          x2={172}
          y1={56}
          y2={56}
          stroke={isConnected ? colors[color] : colors.outline}
          strokeDasharray={isConnected ? undefined : '1 7'}
          strokeLinecap="round"
          strokeWidth={3}
        />
        <Rect {...casing} x={6} y={4} width={58} height={104} rx={12} />
        <Circle cx={35} cy={14} r={2} fill={colors.outline} />
        <Rect {...track} x={18} y={46} rx={10} />
        <Path
          d="M195 34l3-21q1-5 6-5h18q5 0 6 5l3 21zM195 78l3 21q1 5 6 5h18q5 0 6-5l3-21z"
          fill={colors.outlineVariant}
        />
        <Rect x={241} y={50} width={6} height={12} rx={2} fill={colors.outline} />
        <Circle {...casing} cx={213} cy={56} r={29} />
        {isAppOnWatch && <Rect {...track} x={196} y={46} rx={10} />}
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
        <AppIcon name={icon} color={color} size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', height: HEIGHT, justifyContent: 'center', width: WIDTH },
  badge: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
});
