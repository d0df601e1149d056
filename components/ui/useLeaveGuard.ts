import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirm';

/** Asks before a screen with unsaved input is left. Call `allowLeaving` before navigating away after a save. */
export function useLeaveGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
