import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DeviceDateTimePicker } from "../../src/adapters/device/DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(onChange = jest.fn()) {
  render(
    <DeviceDateTimePicker
      mode="date"
      value={new Date(2027, 0, 8)}
      formattedValue="8 Jan 2027"
      accessibilityLabel="Start date"
      onChange={onChange}
    />,
  );
}

function selectDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === "android") {
    fireEvent.press(screen.getByRole("button", { name: "Start date", value: { text: "8 Jan 2027" } }));
    openAndroidDialog.mock.lastCall?.[0].onValueChange?.(event, date);
  } else {
    fireEvent(screen.getByLabelText("Start date"), "valueChange", event, date);
  }
}

afterEach(() => openAndroidDialog.mockClear());

describe("DeviceDateTimePicker", () => {
  it("opens no dialog on mount", () => {
    renderPicker();

    expect(openAndroidDialog).not.toHaveBeenCalled();
  });

  it("reports the selected date", () => {
    const onChange = jest.fn();
    renderPicker(onChange);

    selectDate(new Date(2027, 1, 9));

    expect(onChange.mock.calls).toEqual([[new Date(2027, 1, 9)]]);
  });
});
