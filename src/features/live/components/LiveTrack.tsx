import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { liveStatusAtom } from '../../../atoms/liveAtoms';
import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { liveProgressAtom, sessionRecordAtom } from '../../../atoms/sessionAtoms';
import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { TrackMap } from '../../../components/trackMap/TrackMap';
import { formatDelta } from '../../../core/timing/format';
import { formatTransponderId } from '../../../core/transponder/transponderId';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { useRuntime } from '../../../hooks/useRuntime';
import { RunningTime } from './RunningTime';

const TIMER_SIZE_RATIO = 0.28;
const TIMER_WIDTH_RATIO = 0.7;

function LapCaption() {
  const { t } = useTranslation();
  const record = useAtomValueWhileActive(sessionRecordAtom);
  const lapStartMs = useAtomValueWhileActive(liveProgressAtom)?.lapStartMs ?? null;
  const idleCaption = t(record?.ride.state === 'finished' ? 'live.stopped' : 'live.ready');
  return (
    <CapsLabel maxFontSizeMultiplier={1.2}>
      {record && lapStartMs !== null
        ? t('common.lap', { index: record.laps.length + 1 })
        : idleCaption}
    </CapsLabel>
  );
}

function useSectionCaption(): { text: string; splitDeltaMs: number | null } {
  const { t } = useTranslation();
  const progress = useAtomValueWhileActive(liveProgressAtom);
  const status = useAtomValue(liveStatusAtom);
  const { transponderId, testMode } = useAtomValue(settingsAtom);
  if (!progress?.currentSection) {
    const text = transponderId === null || testMode ? ' ' : formatTransponderId(transponderId);
    return { text, splitDeltaMs: null };
  }
  return status === 'offline'
    ? { text: t('live.stillTiming'), splitDeltaMs: null }
    : { text: progress.currentSection.name, splitDeltaMs: progress.splitDeltaMs };
}

function SectionCaption() {
  const { t } = useTranslation();
  const { text, splitDeltaMs } = useSectionCaption();
  return (
    <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.2} isCentered>
      {text}
      {splitDeltaMs !== null && ' · '}
      {splitDeltaMs !== null && (
        <AppText
          variant="labelLarge"
          color={splitDeltaMs > 0 ? 'slowest' : 'fastest'}
          maxFontSizeMultiplier={1.2}
          aria-label={t('live.splitDelta', { delta: formatDelta(splitDeltaMs) })}
        >
          {formatDelta(splitDeltaMs)}
        </AppText>
      )}
    </AppText>
  );
}

export function LiveTrack({ width }: { width: number }) {
  const { rink } = useRuntime();
  const ride = useAtomValueWhileActive(sessionRecordAtom)?.ride;
  const settings = useAtomValue(settingsAtom);
  const currentSection = useAtomValueWhileActive(liveProgressAtom)?.currentSection;
  const isOffline = useAtomValue(liveStatusAtom) === 'offline';
  const activeRide = ride?.state === 'active' ? ride : null;
  return (
    <View style={[styles.track, { width }]}>
      <TrackMap
        layout={activeRide?.layout ?? rink.layout}
        finishLoopId={activeRide?.finishLoopId ?? settings.finishLoopId}
        getSectionColor={({ id }) =>
          id === currentSection?.id && !isOffline ? 'primary' : 'outlineVariant'
        }
      >
        <LapCaption />
        <RunningTime
          maxWidth={width * TIMER_WIDTH_RATIO}
          maxSize={width * TIMER_SIZE_RATIO}
          color="onSurface"
        />
        <SectionCaption />
      </TrackMap>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'center' },
});
