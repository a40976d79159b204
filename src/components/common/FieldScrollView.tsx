import { useEffect, useRef, type ReactElement, type RefObject } from "react";
import { Keyboard, Platform, ScrollView, TextInput, type ScrollViewProps } from "react-native";

/** The height of one line of a hint or an error below the input. */
const INPUT_BOTTOM_MARGIN = 32;

interface Viewport {
  offset: number;
  height: number;
}

function scrollToFocusedInput(scrollView: ScrollView, viewport: Viewport): void {
  const hostView = scrollView.getNativeScrollRef();
  if (!hostView) return;
  // The callback does not run for an input outside `hostView`.
  TextInput.State.currentlyFocusedInput()?.measureLayout(hostView, (_left, top, _width, height) => {
    const minOffset = Math.min(top + height + INPUT_BOTTOM_MARGIN - viewport.height, top);
    if (viewport.offset < minOffset) scrollView.scrollTo({ y: minOffset });
  });
}

interface FieldScrollViewProps extends Omit<ScrollViewProps, "onLayout" | "onScroll"> {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps the focused input visible on iOS when the keyboard shrinks the view. Android does so natively. */
export function FieldScrollView({ ref, ...scrollViewProps }: FieldScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const viewportRef = useRef<Viewport>({ offset: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== "ios") return;
    // Until the keyboard's animation ends, scrollTo is clamped to the previous height.
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (scrollRef.current) scrollToFocusedInput(scrollRef.current, viewportRef.current);
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      {...scrollViewProps}
    />
  );
}
