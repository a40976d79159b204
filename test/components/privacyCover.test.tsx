import { act, screen, within } from "@testing-library/react-native";
import { AppState, Modal } from "react-native";
import { MenuSheet } from "../../src/components/common/MenuSheet";
import { renderWithProviders } from "./renderWithProviders";

function emitAppState(appState) {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)));
}

describe("PrivacyCover", () => {
  it.each(["inactive", "background"])("covers the app in the %s state", (appState) => {
    renderWithProviders(null);

    emitAppState(appState);

    expect(screen.getByTestId("privacy-cover")).toBeVisible();
  });

  it("uncovers the app when it becomes active", () => {
    renderWithProviders(null);
    emitAppState("background");

    emitAppState("active");

    expect(screen.queryByTestId("privacy-cover")).toBeNull();
  });

  it("covers an open sheet, which has its own window", () => {
    renderWithProviders(<MenuSheet title="Chore" actions={[]} onClose={jest.fn()} />);

    emitAppState("background");

    expect(within(screen.UNSAFE_getByType(Modal)).getByTestId("privacy-cover")).toBeVisible();
  });
});
