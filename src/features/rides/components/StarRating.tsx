import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { CapsLabel } from '../../../components/CapsLabel';
import { IconAction } from '../../../components/IconAction';
import { Touchable } from '../../../components/Touchable';
import { radius, spacing, touchTarget } from '../../../theme/spacing';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <AppIcon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'primary' : 'outline'}
      size={size}
    />
  );
}

export function StarRating({ iceQuality, size }: { iceQuality: number; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      collapsable={false}
      role="img"
      aria-label={t('rides.ice.rating', { iceQuality })}
      style={styles.stars}
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= iceQuality} size={size} />
      ))}
    </View>
  );
}

interface StarRatingInputProps {
  iceQuality: number | null;
  onChange(iceQuality: number | null): void;
}

export function StarRatingInput({ iceQuality, onChange }: StarRatingInputProps) {
  const { t } = useTranslation();
  return (
    <View>
      <CapsLabel>{t('rides.ice.label')}</CapsLabel>
      <View style={styles.inputRow}>
        <View
          collapsable={false}
          role="radiogroup"
          aria-label={t('rides.ice.label')}
          style={styles.stars}
        >
          {STAR_COUNTS.map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('rides.ice.stars', { count })}
              aria-checked={count === iceQuality}
              onPress={() => onChange(count === iceQuality ? null : count)}
              style={styles.starButton}
            >
              <Star isFilled={count <= (iceQuality ?? 0)} size={32} />
            </Touchable>
          ))}
        </View>
        {iceQuality !== null && (
          <IconAction
            icon="close-circle-outline"
            color="onSurfaceVariant"
            label={t('rides.ice.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  inputRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
  starButton: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: touchTarget.standard,
    justifyContent: 'center',
    width: touchTarget.standard,
  },
});
