import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider as ToastListProvider } from "@gluestack-ui/toast";
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useEntranceStyle } from "../../theme/motion";
import { ModalDepthContext, useModalCount } from "./modalStack";
import { PrivacyCover } from "./PrivacyCover";
import { ToastCard, type Toast } from "./ToastCard";

export const ActiveToastContext = createContext<Toast | null>(null);

const useToastList = createToastHook(ToastAnimation, null);

/**
 * The overlay root of one native window. A modal covers the app's own overlays,
 * so each has a host, and the topmost host shows the active toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const toast = useContext(ActiveToastContext);
  const depth = useContext(ModalDepthContext);
  const isTopmost = useModalCount((count) => count === depth);
  return (
    <>
      <OverlayProvider>
        {children}
        {toast && isTopmost && (
          <ToastListProvider key={toast.id}>
            <ToastPresenter toast={toast} />
          </ToastListProvider>
        )}
      </OverlayProvider>
      <PrivacyCover />
    </>
  );
}

function ToastPresenter({ toast }: { toast: Toast }): null {
  const { show } = useToastList();
  useEffect(() => {
    // ToastProvider owns the timeout, so that it continues when the toast moves to another host.
    show({
      id: String(toast.id),
      placement: "top",
      duration: null,
      render: () => <ToastCard toast={toast} />,
    });
  }, [show, toast]);
  return null;
}

function ToastAnimation({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View style={[styles.toast, useEntranceStyle("drop")]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  // The header buttons under a toast stay pressable.
  toast: { pointerEvents: "none" },
});
