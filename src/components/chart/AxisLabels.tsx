import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from '../AppText';
import { AXIS_WIDTH } from './chartScales';

/** Labels the start, the middle and the end of the `LineChart` above it. */
export function AxisLabels({ labels }: { labels: [string, string, string] }) {
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH,
    marginTop: spacing.xs,
  },
});
