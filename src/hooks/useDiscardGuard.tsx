import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type JSX } from 'react';

import { DiscardModal } from '@components/overlays/DiscardModal';

type DiscardGuard = {
  /** Render this anywhere in the screen. */
  discardModal: JSX.Element | null;
  /** Leaves the screen without the question, after a save. */
  leaveScreen: (navigate?: () => void) => void;
};

/** Asks before the back button or gesture removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    discardModal: blockedAction && (
      <DiscardModal
        onCancel={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    ),
    leaveScreen(navigate = navigation.goBack) {
      isSaved.current = true;
      navigate();
    },
  };
}
