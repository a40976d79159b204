import { useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ModalDepthContext, registerModal, useModalCount } from "./modalStack";
import { OverlayHost } from "./OverlayHost";

const SIBLING_DISMISSAL_MS = 80;

interface ModalLayerProps {
  children: ReactNode;
  accessibilityLabel: string;
  /** Called by Android Back. */
  onRequestClose(): void;
}

/**
 * A transparent full-screen modal, shown while mounted. It may replace a sibling in one render.
 * Two that are open together must be nested, because an iOS view controller presents one at a time.
 */
export function ModalLayer({ children, accessibilityLabel, onRequestClose }: ModalLayerProps): ReactElement {
  const parentDepth = useContext(ModalDepthContext);
  const [isAwaitingSibling, setIsAwaitingSibling] = useState(
    () => Platform.OS === "ios" && useModalCount.getState() > parentDepth,
  );

  useEffect(() => registerModal(), []);

  useEffect(() => {
    if (!isAwaitingSibling) return;
    const timeoutId = setTimeout(() => setIsAwaitingSibling(false), SIBLING_DISMISSAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingSibling]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      visible={!isAwaitingSibling}
      onRequestClose={onRequestClose}
    >
      <ModalDepthContext value={parentDepth + 1}>
        {/* An Android modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView>
          <OverlayHost>{children}</OverlayHost>
        </GestureHandlerRootView>
      </ModalDepthContext>
    </Modal>
  );
}
