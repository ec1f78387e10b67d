import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useAppNavigation} from '../useAppNavigation';

/** Holds back a button, swipe or Android back while `isBlocked`, and completes it once `isBlocked` is false. */
export function useLeaveGuard(isBlocked: boolean): {
  isLeavePending: boolean;
  cancelLeave: () => void;
} {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isBlocked, ({data}) => setPendingAction(data.action));

  useEffect(() => {
    if (pendingAction && !isBlocked) {
      navigation.dispatch(pendingAction);
    }
  }, [pendingAction, isBlocked, navigation]);

  return {
    isLeavePending: pendingAction !== null,
    cancelLeave: useCallback(() => setPendingAction(null), []),
  };
}
