import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface OverlayContainerProps {
  children: ReactNode;
  overlay: ReactNode;
}

/** Hides `children` from screen readers while the full-screen `overlay` is present. */
export function OverlayContainer({ children, overlay }: OverlayContainerProps): ReactElement {
  return (
    <>
      {/* Without collapsable, a change of aria-hidden would move the native views to another parent. */}
      <View collapsable={false} aria-hidden={Boolean(overlay)} style={styles.content}>
        {children}
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
