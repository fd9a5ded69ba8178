import { useNavigation, useRoute } from 'expo-router';
import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** Whether the user is trying to leave with unsaved changes. */
  isAsking: boolean;
  discardDraft(): void;
  keepDraft(): void;
  /** Lets the screen close without the question. Call it after a save or a delete. */
  allowClose(): void;
  /** True after `allowClose`. A save that inserts checks it, so that a double tap inserts once. */
  isClosing(): boolean;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCloseAllowed.current) {
      navigation.dispatch(data.action);
    } else if (navigation.isFocused()) {
      setBlockedAction(data.action);
    } else {
      // A screen that an alert opened over the form is closing both. Show the draft instead.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  return {
    isAsking: blockedAction !== null,
    discardDraft() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepDraft: () => setBlockedAction(null),
    allowClose() {
      isCloseAllowed.current = true;
    },
    isClosing: () => isCloseAllowed.current,
  };
}
