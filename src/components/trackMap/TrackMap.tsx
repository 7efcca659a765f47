import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { NO_VALUE } from '../../core/timing/format';
import { resolveFinishLoop } from '../../core/timing/layout';
import type { RinkLayout, Section } from '../../models/RinkLayout';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { fontFamily } from '../../theme/typography';
import { MAP_ASPECT_RATIO, MAP_HEIGHT, MAP_WIDTH } from './oval';
import { computeTrackGeometry } from './trackGeometry';

const FINISH_LINE_WIDTH = 3;

/** From the middle of a digit to its baseline, per unit of font size. */
const BASELINE_RATIO = 0.35;

interface TrackMapProps extends PropsWithChildren {
  layout: RinkLayout;
  finishLoopId: string;
  getSectionColor(section: Section): ColorName;
  /** A label has room for a speed such as `42.3`. Null shows a dash. */
  getSectionLabel?(section: Section): string | null;
  /** In units of a map that is 350 wide; at most 18. */
  strokeWidth?: number;
}

/**
 * The rink from above, skated anticlockwise. It fills the available width, with `children` centred
 * in the infield. Screen readers skip the drawing, so the screen also gives its content as text.
 */
export function TrackMap(props: TrackMapProps) {
  const { layout, getSectionColor, getSectionLabel, strokeWidth = 10, children } = props;
  const { colors } = useAppTheme();
  const { shapes, labelSize } = useMemo(
    () => computeTrackGeometry(layout, strokeWidth),
    [layout, strokeWidth],
  );
  const finishLoop = resolveFinishLoop(layout, props.finishLoopId);
  const firstShape = shapes.find(({ section }) => section.fromLoopId === finishLoop.id);

  return (
    <View style={styles.map}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`} fill="none">
          {shapes.map(({ section, path }) => (
            <Path
              key={section.id}
              testID={`track-section-${section.id}`}
              d={path}
              stroke={colors[getSectionColor(section)]}
              strokeWidth={strokeWidth}
            />
          ))}
          <Path
            testID="track-finish-line"
            d={firstShape?.startLinePath}
            stroke={colors.onSurface}
            strokeWidth={FINISH_LINE_WIDTH}
          />
          {getSectionLabel &&
            shapes.map(({ section, labelCenter }) => {
              const label = getSectionLabel(section);
              return (
                <SvgText
                  key={section.id}
                  x={labelCenter.x}
                  y={labelCenter.y + labelSize.fontSize * BASELINE_RATIO}
                  fill={colors[label === null ? 'onSurfaceVariant' : getSectionColor(section)]}
                  fontFamily={fontFamily.figure}
                  fontSize={labelSize.fontSize}
                  textAnchor="middle"
                >
                  {label ?? NO_VALUE}
                </SvgText>
              );
            })}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.infield]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: MAP_ASPECT_RATIO, width: '100%' },
  infield: { alignItems: 'center', justifyContent: 'center' },
});
