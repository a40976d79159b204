import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { ChoosePinStep } from "../../src/screens/common/ChoosePinStep";
import { renderWithProviders } from "./renderWithProviders";

describe("ChoosePinStep", () => {
  it("returns from the second entry to the first on Android Back", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    renderWithProviders(
      <NavigationContainer>
        <ChoosePinStep title="Choose a PIN" onChosen={jest.fn()} />
      </NavigationContainer>,
    );
    for (const label of [..."1234", "Continue"]) fireEvent.press(screen.getByLabelText(label));
    expect(screen.getByRole("heading")).toHaveTextContent("Enter it again");

    act(() => addEventListener.mock.lastCall[1]());

    expect(screen.getByRole("heading")).toHaveTextContent("Choose a PIN");
  });
});
