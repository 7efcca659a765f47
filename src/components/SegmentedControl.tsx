import { StyleSheet, View } from 'react-native';

import { radius, spacing, touchTarget } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Paper's SegmentedButtons are 40 dp high, which is below this app's touch target. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outlineVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              variant="labelLarge"
              color={isSelected ? 'primary' : 'onSurface'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.full, borderWidth: 1, flexDirection: 'row', overflow: 'hidden' },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: touchTarget.standard,
    paddingHorizontal: spacing.xs,
  },
});
