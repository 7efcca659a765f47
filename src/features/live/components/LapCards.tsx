import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { sessionRideIdAtom } from '../../../atoms/sessionAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { formatSpeedWithUnit } from '../../../components/unitLabels';
import { formatLapTime } from '../../../core/timing/format';
import type { Lap } from '../../../models/Lap';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/spacing';
import { fitFigureSize } from '../fitFigureSize';
import { useLastLap } from '../hooks/useLastLap';

interface LapCardsProps {
  width: number;
  isCompact: boolean;
}

interface LapCardProps extends LapCardsProps {
  label: string;
  durationMs: number | undefined;
  caption: string;
  color: ColorName;
  isHighlighted?: boolean;
  testID: string;
}

function LapCard(props: LapCardProps) {
  const { label, durationMs, caption, color, isHighlighted, width, isCompact, testID } = props;
  const value = durationMs === undefined ? null : formatLapTime(durationMs);
  const maxSize = isCompact ? 38 : 56;
  return (
    <Card
      accessible
      testID={testID}
      color={isHighlighted ? 'bestLapContainer' : 'surface'}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View style={styles.label}>
        <CapsLabel>{label}</CapsLabel>
        {isHighlighted && <AppIcon name="trophy" size={16} color="bestLap" />}
      </View>
      <Figure
        value={value}
        size={fitFigureSize(value ?? '', width - 2 * spacing.base, maxSize)}
        color={color}
        style={{ lineHeight: maxSize * 1.15 }}
      />
      <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {caption}
      </AppText>
    </Card>
  );
}

export function LapCards({ width, isCompact }: LapCardsProps) {
  const { t } = useTranslation();
  const { lastLap, referenceLap, isBest, color } = useLastLap();
  const rideId = useAtomValue(sessionRideIdAtom);
  const { testMode } = useAtomValue(settingsAtom);
  const cardSize = { width: (width - spacing.md) / 2, isCompact };

  function describeLap({ invalidReason, avgKmh }: Lap): string {
    return invalidReason ? t(`common.invalidReason.${invalidReason}`) : formatSpeedWithUnit(avgKmh);
  }

  const referenceCaption =
    referenceLap?.rideId === rideId
      ? t('common.lap', { index: referenceLap.index })
      : t('live.earlierRide');

  return (
    <View style={styles.row}>
      <LapCard
        {...cardSize}
        testID="last-lap"
        label={t('live.lastLap')}
        durationMs={lastLap?.durationMs}
        caption={lastLap ? describeLap(lastLap) : t('live.noLaps')}
        color={color}
        isHighlighted={isBest}
      />
      <LapCard
        {...cardSize}
        testID="best-lap"
        label={t(testMode ? 'live.bestOfTest' : 'live.bestToday')}
        durationMs={referenceLap?.durationMs}
        caption={referenceLap ? referenceCaption : ''}
        color="bestLap"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, paddingVertical: spacing.md },
  compactCard: { paddingVertical: spacing.sm },
  label: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
