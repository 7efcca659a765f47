import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '../theme/colors';
import { useAppTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside an icon, or the label of its button, carries the meaning. */
export function AppIcon({ name, size = 24, color = 'onSurfaceVariant' }: AppIconProps) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
