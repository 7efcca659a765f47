import { type PropsWithChildren, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AXIS_WIDTH, createXScale, INITIAL_PLOT_SIZE } from './chartScales';

/** Below Android's 8 dp, at which the scroll view takes a vertical drag. */
const DRAG_THRESHOLD = 6;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps extends PropsWithChildren {
  label: string;
  xDomain: [number, number];
  selectedX: number;
  /** Describes `selectedX` for screen readers. */
  valueText: string;
  onSelect(x: number): void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep(step: 1 | -1): void;
}

/**
 * Selects an x value of the `LineChart`s in `children` by a tap or a horizontal drag. A vertical
 * drag is left to the scroll view.
 */
export function ChartScrubber(props: ChartScrubberProps) {
  const { label, xDomain, selectedX, valueText, onSelect, onStep, children } = props;
  const { width, onLayout } = useLayoutSize(INITIAL_PLOT_SIZE);
  const touchStart = useRef({ pageX: 0, pageY: 0 });
  const xScale = createXScale(xDomain, width);

  function storeTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStart.current = { pageX, pageY };
  }

  function isHorizontalDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(pageX - touchStart.current.pageX);
    const distanceY = Math.abs(pageY - touchStart.current.pageY);
    return distanceX >= DRAG_THRESHOLD && distanceX > distanceY;
  }

  function selectTouchedX({ nativeEvent }: GestureResponderEvent): void {
    onSelect(xScale.invert(nativeEvent.locationX));
  }

  /** Returning true keeps Android's scroll view from intercepting the rest of the drag. */
  function startDrag(event: GestureResponderEvent): boolean {
    selectTouchedX(event);
    return true;
  }

  return (
    <View>
      {children}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(width)}
        aria-valuenow={Math.round(xScale(selectedX))}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={onLayout}
        onMoveShouldSetResponder={isHorizontalDrag}
        onResponderGrant={startDrag}
        onResponderMove={selectTouchedX}
        onResponderTerminationRequest={() => false}
        style={styles.dragArea}
      >
        <View
          testID="chart-tap-area"
          onStartShouldSetResponder={() => true}
          onResponderGrant={storeTouchStart}
          onResponderRelease={selectTouchedX}
          style={styles.tapArea}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dragArea: { bottom: 0, left: AXIS_WIDTH, position: 'absolute', right: 0, top: 0 },
  tapArea: { flex: 1 },
});
