import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, TextInput } from "react-native";
import { FieldScrollView } from "../../src/components/common/FieldScrollView";

/** Returns the scroll view's `scrollTo` mock. The focused input spans 400 to 450 of the content. */
function showKeyboard({ height, offset }) {
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 400, 300, 50) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(focusedInput);
  const ref = createRef();
  render(<FieldScrollView ref={ref} testID="form" />);
  ref.current.getNativeScrollRef = () => ({});
  ref.current.scrollTo = jest.fn();

  fireEvent.scroll(screen.getByTestId("form"), { nativeEvent: { contentOffset: { y: offset } } });
  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height } } });
  DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } });
  return ref.current.scrollTo;
}

describe("FieldScrollView on iOS", () => {
  it("scrolls a covered input and its error line into view", () => {
    expect(showKeyboard({ height: 300, offset: 0 })).toHaveBeenCalledWith({ y: 182 });
  });

  it("does not scroll past the top of the input in a very short viewport", () => {
    expect(showKeyboard({ height: 60, offset: 0 })).toHaveBeenCalledWith({ y: 400 });
  });

  it("does not scroll when the input is still visible", () => {
    expect(showKeyboard({ height: 300, offset: 250 })).not.toHaveBeenCalled();
  });
});
