import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

export interface DiscardGuard {
  isConfirmingDiscard: boolean;
  /** Leaves the screen, after a confirmation when there are unsaved changes. */
  requestClose(): void;
  /** Leaves the screen without a confirmation. */
  closeForm(): void;
  /** As `closeForm`, with another navigation action than going back. */
  leaveForm(action: NavigationAction): void;
  cancelDiscard(): void;
}

/** Also intercepts Android Back and the iOS swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isClosing.current) navigation.dispatch(data.action);
    else setIsConfirmingDiscard(true);
  });

  function leaveForm(action: NavigationAction): void {
    // A double tap would also close the screen below.
    if (isClosing.current) return;
    isClosing.current = true;
    navigation.dispatch(action);
  }

  return {
    isConfirmingDiscard,
    requestClose: navigation.goBack,
    closeForm: () => leaveForm(StackActions.pop()),
    leaveForm,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
