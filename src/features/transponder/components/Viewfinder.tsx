import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ViewPoint } from '../../../core/device/Camera';
import { useRuntime } from '../../../hooks/useRuntime';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';
import type { QrScanner } from '../hooks/useQrScanner';

const CORNER_RADIUS = 24;
const CORNER_LENGTH = 48;
const CORNER_WIDTH = 4;
const FOCUS_RING_SIZE = 72;

export function Viewfinder({ scanner }: { scanner: QrScanner }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { View: CameraView } = useRuntime().services.camera;
  const [focusPoint, setFocusPoint] = useState<ViewPoint | null>(null);
  const cornerColor = scanner.isUnusableCodeInView ? colors.slowest : colors.primary;

  function focusAtTouch({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    scanner.stream?.focusAt(point);
    setFocusPoint(point);
  }

  return (
    <View style={styles.viewfinder}>
      <View style={[styles.image, { backgroundColor: colors.surfaceVariant }]}>
        {scanner.isCameraActive && <CameraView {...scanner.cameraViewProps} />}
        {!scanner.stream && <ActivityIndicator aria-label={t('transponder.scanner.starting')} />}
        {focusPoint && (
          <View
            style={[
              styles.focusRing,
              { borderColor: colors.primary, left: focusPoint.x, top: focusPoint.y },
            ]}
          />
        )}
        <Pressable
          role="button"
          aria-label={t('transponder.scanner.focus')}
          disabled={!scanner.stream}
          onPressIn={focusAtTouch}
          onPressOut={() => setFocusPoint(null)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {[styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map(
        (position, index) => (
          <View key={index} style={[styles.corner, position, { borderColor: cornerColor }]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    aspectRatio: 1,
    // Shrinks on a small screen with large text, so that the message below stays in view.
    flexBasis: 160,
    flexGrow: 1,
    maxHeight: 320,
    maxWidth: '100%',
    padding: spacing.sm,
  },
  image: {
    borderRadius: CORNER_RADIUS - spacing.sm,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  focusRing: {
    borderRadius: radius.full,
    borderWidth: 3,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    position: 'absolute',
    width: FOCUS_RING_SIZE,
  },
  corner: {
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopWidth: CORNER_WIDTH,
    height: CORNER_LENGTH,
    pointerEvents: 'none',
    position: 'absolute',
    width: CORNER_LENGTH,
  },
  topLeft: { left: 0, top: 0 },
  topRight: { right: 0, top: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
