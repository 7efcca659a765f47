import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, touchTarget } from '../theme/spacing';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** `large` is for controls that are used on the ice. */
  size?: keyof typeof touchTarget;
  isDisabled?: boolean;
}

export function IconAction(props: IconActionProps) {
  const { icon, label, onPress, color = 'onSurface', size = 'standard', isDisabled } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, { height: touchTarget[size], width: touchTarget[size] }]}
    >
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
});
