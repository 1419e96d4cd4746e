import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useUnsavedInput } from './useUnsavedInput';

export interface DiscardGuard {
  /** The props of a `DiscardSheet`. */
  discardSheetProps: { isVisible: boolean; onDiscard: () => void; onCancel: () => void };
  /** Goes back without asking, for example after a save. */
  closeScreen(): void;
}

/** Holds back any navigation that would close the screen while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  useUnsavedInput(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput && !isClosing, ({ data }) => setBlockedAction(data.action));

  // Runs after the render that lifts the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    discardSheetProps: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onDiscard() {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
    closeScreen: () => setIsClosing(true),
  };
}
