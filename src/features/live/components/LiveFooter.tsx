import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { liveStatusAtom } from '../../../atoms/liveAtoms';
import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { isSessionRunningAtom, sessionLapsAtom } from '../../../atoms/sessionAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { formatLapTime } from '../../../core/timing/format';
import { isValidLap } from '../../../core/timing/laps';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Lap } from '../../../models/Lap';
import { spacing } from '../../../theme/spacing';

const EARLIER_LAP_COUNT = 4;

function EarlierLaps({ laps }: { laps: Lap[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.laps}>
      {laps.map((lap) => (
        <View key={lap.endMs} accessible style={styles.lap}>
          <AppText variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {t('common.lap', { index: lap.index })}
          </AppText>
          <Figure
            value={formatLapTime(lap.durationMs)}
            size={22}
            maxFontSizeMultiplier={1}
            color={isValidLap(lap) ? 'onSurface' : 'onSurfaceVariant'}
          />
        </View>
      ))}
    </View>
  );
}

function useHint() {
  const status = useAtomValue(liveStatusAtom);
  const isRunning = useAtomValue(isSessionRunningAtom);
  if (status === 'waiting' || status === 'connecting' || status === 'connected') {
    return isRunning ? 'recording' : 'ready';
  }
  return status;
}

function TestModeButton() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { testMode } = useAtomValue(settingsAtom);
  return (
    <ActionButton
      variant="text"
      label={t(testMode ? 'live.button.leaveTestMode' : 'live.button.tryTestMode')}
      onPress={() => settings.update({ testMode: !testMode })}
    />
  );
}

/** The laps before the last one, or what the skater can do next. */
export function LiveFooter() {
  const { t } = useTranslation();
  const hint = useHint();
  const isRunning = useAtomValue(isSessionRunningAtom);
  const earlierLaps = useAtomValueWhileActive(sessionLapsAtom).slice(-EARLIER_LAP_COUNT - 1, -1);
  const hasEarlierLaps = isRunning && hint !== 'offline' && earlierLaps.length > 0;
  return (
    <View style={styles.footer}>
      {hasEarlierLaps ? (
        <EarlierLaps laps={earlierLaps} />
      ) : (
        <AppText color="onSurfaceVariant" isCentered style={styles.hint}>
          {t(`live.hint.${hint}`)}
        </AppText>
      )}
      {!isRunning && (hint === 'testMode' || hint === 'noTransponder') && <TestModeButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'center' },
  hint: { marginHorizontal: spacing.base },
  laps: { flexDirection: 'row', justifyContent: 'center' },
  lap: { alignItems: 'center', width: `${100 / EARLIER_LAP_COUNT}%` },
});
