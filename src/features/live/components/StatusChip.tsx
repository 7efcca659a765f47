import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LiveStatus, liveStatusAtom } from '../../../atoms/liveAtoms';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import type { ColorName } from '../../../theme/colors';
import { Chip } from './Chip';

const APPEARANCES: Record<LiveStatus, { icon: IconName; color: ColorName }> = {
  noTransponder: { icon: 'link-variant-off', color: 'onSurfaceVariant' },
  waiting: { icon: 'timer-sand', color: 'primary' },
  connecting: { icon: 'timer-sand', color: 'primary' },
  connected: { icon: 'access-point', color: 'fastest' },
  offline: { icon: 'wifi-off', color: 'slowest' },
  testMode: { icon: 'flask-outline', color: 'primary' },
  stopped: { icon: 'flag-checkered', color: 'onSurfaceVariant' },
};

export function StatusChip() {
  const { t } = useTranslation();
  const status = useAtomValue(liveStatusAtom);
  const { icon, color } = APPEARANCES[status];
  return (
    <View collapsable={false} aria-live="polite" style={styles.shrink}>
      <Chip>
        <AppIcon name={icon} size={16} color={color} />
        <AppText
          variant="labelMedium"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={styles.shrink}
        >
          {t(`live.status.${status}`)}
        </AppText>
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
