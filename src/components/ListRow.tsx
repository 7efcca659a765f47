import type { ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  role?: Role;
  isChecked?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, description, icon, iconColor, role = 'button', isChecked, onPress } = props;
  const { trailing = onPress && <AppIcon name="chevron-right" /> } = props;
  const content = (
    <>
      {icon && <AppIcon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        {description !== undefined && <AppText color="onSurfaceVariant">{description}</AppText>}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.base,
    minHeight: 60,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
