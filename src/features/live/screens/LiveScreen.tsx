import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSessionRunningAtom } from '../../../atoms/sessionAtoms';
import { Card } from '../../../components/Card';
import { FinishLoopNotice } from '../../../components/FinishLoopNotice';
import { IconAction } from '../../../components/IconAction';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { MAP_ASPECT_RATIO } from '../../../components/trackMap/oval';
import { useKeepScreenOn } from '../../../hooks/useKeepScreenOn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme/spacing';
import { SpeechAction } from '../../announcements/components/SpeechAction';
import { LiveHeartRate } from '../../heartRate/components/LiveHeartRate';
import { BestLapBanner } from '../components/BestLapBanner';
import { LaneChip } from '../components/LaneChip';
import { LapCards } from '../components/LapCards';
import { LiveFooter } from '../components/LiveFooter';
import { FeedNotConfiguredNotice, IdleNotice } from '../components/LiveNotices';
import { LiveSpeed } from '../components/LiveSpeed';
import { LiveTrack } from '../components/LiveTrack';
import { SessionButton } from '../components/SessionButton';
import { StatusChip } from '../components/StatusChip';
import { StopDialog } from '../components/StopDialog';

/** Below this height the track and cards shrink, so that every figure shows without scrolling. */
const COMPACT_HEIGHT = 480;
const CARDS_HEIGHT = 236;
const COMPACT_CARDS_HEIGHT = 190;
const MIN_TRACK_HEIGHT = 140;

export function LiveScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = useAtomValue(isSessionRunningAtom);
  const [isStopRequested, setIsStopRequested] = useState(false);
  const body = useLayoutSize({ width: 360, height: COMPACT_HEIGHT });
  useKeepScreenOn(isRunning);
  // A session that ends by itself withdraws the question.
  if (isStopRequested && !isRunning) {
    setIsStopRequested(false);
  }

  const width = body.width - 2 * spacing.base;
  const isCompact = body.height < COMPACT_HEIGHT;
  const cardsHeight = isCompact ? COMPACT_CARDS_HEIGHT : CARDS_HEIGHT;
  const trackHeight = Math.max(MIN_TRACK_HEIGHT, body.height - cardsHeight);
  const trackWidth = Math.floor(Math.min(width, trackHeight * MAP_ASPECT_RATIO));
  const requestStop = () => setIsStopRequested(true);

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.live')}
      actions={
        <>
          <SpeechAction />
          <IconAction
            icon="fullscreen"
            size="large"
            color="onSurfaceVariant"
            label={t('live.fullscreen.open')}
            onPress={() => navigation.navigate('FullscreenLap')}
          />
        </>
      }
    >
      <View style={styles.chips}>
        <StatusChip />
        <LaneChip />
      </View>
      <ScreenScroll
        onLayout={body.onLayout}
        contentContainerStyle={isCompact && styles.compactBody}
      >
        <SaveFailedNotice />
        <IdleNotice onStopRequest={requestStop} />
        <FeedNotConfiguredNotice />
        <FinishLoopNotice />
        <LiveTrack width={trackWidth} />
        <LapCards width={width} isCompact={isCompact} />
        <Card style={[styles.readings, isCompact && styles.compactReadings]}>
          <LiveSpeed />
          <LiveHeartRate />
        </Card>
        <LiveFooter />
      </ScreenScroll>
      <View style={styles.button}>
        <SessionButton onStopRequest={requestStop} />
      </View>
      <BestLapBanner />
      <StopDialog isVisible={isStopRequested} onClose={() => setIsStopRequested(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.base,
  },
  compactBody: { gap: spacing.sm },
  readings: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  compactReadings: { paddingVertical: spacing.sm },
  button: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
});
