import { Text, View } from "react-native";
import type { DateTimePickerProps, NativeViews } from "../../src/adapters/NativeViews";

/** Plays until the test calls `fireEvent(screen.getByTestId("lottie-player"), "finish")`. */
function FakeLottiePlayer() {
  return <View testID="lottie-player" />;
}

/** Choose a value with `fireEvent(screen.getByLabelText(label), "change", date)`. */
function FakeDateTimePicker({ accessibilityLabel, formattedValue }: DateTimePickerProps) {
  return (
    <View accessible accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
      <Text>{formattedValue}</Text>
    </View>
  );
}

export const fakeNativeViews: NativeViews = {
  LottiePlayer: FakeLottiePlayer,
  DateTimePicker: FakeDateTimePicker,
};
