import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ChoiceDialog } from '../../../components/ChoiceDialog';
import { Touchable } from '../../../components/Touchable';
import { computeLapDistanceM } from '../../../core/timing/layout';
import { useRuntime } from '../../../hooks/useRuntime';
import { laneSchema } from '../../../models/RinkLayout';
import { radius, touchTarget } from '../../../theme/spacing';
import { Chip } from './Chip';

export function LaneChip() {
  const { t } = useTranslation();
  const { rink, settings } = useRuntime();
  const { lane } = useAtomValue(settingsAtom);
  const [isChoosing, setIsChoosing] = useState(false);
  const laneName = t(`common.laneName.${lane}`);
  return (
    <>
      <Touchable
        aria-label={t('live.lane.change', { lane: laneName })}
        onPress={() => setIsChoosing(true)}
        style={styles.target}
      >
        <Chip>
          <AppText variant="labelMedium" maxFontSizeMultiplier={1.3}>
            {laneName}
          </AppText>
          <AppIcon name="chevron-down" size={16} color="onSurface" />
        </Chip>
      </Touchable>
      <ChoiceDialog
        isVisible={isChoosing}
        title={t('live.lane.title')}
        value={lane}
        options={laneSchema.options.map((value) => ({
          value,
          label: t(`common.laneName.${value}`),
          description: t('live.lane.distance', {
            distanceM: Math.round(computeLapDistanceM(rink.layout, value)),
          }),
        }))}
        onSelect={(value) => settings.update({ lane: value })}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.sm, justifyContent: 'center', minHeight: touchTarget.large },
});
