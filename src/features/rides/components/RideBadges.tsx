import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import type { Ride } from '../../../models/Ride';
import type { ColorName } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';

interface BadgeProps {
  text: string;
  color: ColorName;
  background: ColorName;
}

function Badge({ text, color, background }: BadgeProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="labelSmall" color={color} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

interface RideBadgesProps {
  ride: Pick<Ride, 'isTest' | 'needsBackfill' | 'recordedBy'>;
}

/** Goes inside a row that wraps. */
export function RideBadges({ ride: { isTest, needsBackfill, recordedBy } }: RideBadgesProps) {
  const { t } = useTranslation();
  return (
    <>
      {recordedBy !== 'phone' && (
        <View collapsable={false} role="img" aria-label={t(`rides.recordedBy.${recordedBy}`)}>
          <AppIcon name="watch" size={18} />
        </View>
      )}
      {isTest && <Badge text={t('rides.test')} color="primary" background="primaryContainer" />}
      {needsBackfill && (
        <Badge text={t('rides.incomplete')} color="slowest" background="errorContainer" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.sm, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
