import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `isEnabled`, holds back an action that removes the screen until `confirmLeave` is called. */
export function useLeaveConfirmation(isEnabled: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isLeaveRequested: blockedAction !== null,
    confirmLeave: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
  };
}
