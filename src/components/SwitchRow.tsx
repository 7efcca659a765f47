import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. Paper's Switch has the Material 2 shape, so the row draws its own. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const trackColor = isOn ? colors.primary : colors.surfaceVariant;
  const thumbColor = isOn ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, { backgroundColor: trackColor }]}>
          <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, padding: spacing.xs, width: 50 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { borderRadius: radius.full, height: 22, width: 22 },
});
