import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import deductionSmash from "../../assets/animations/deduction-smash.json";
import depositSmash from "../../assets/animations/deposit-smash.json";
import { BadgeOverlay } from "../../src/components/celebration/BadgeOverlay";
import { SmashOverlay } from "../../src/components/celebration/SmashOverlay";
import { fakeNativeViews } from "../fakes/fakeNativeViews";
import { renderWithProviders } from "./renderWithProviders";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

const onDismiss = jest.fn();

function renderSmashOverlay(amountMinor = 1000) {
  return renderWithProviders(
    <SmashOverlay amountMinor={amountMinor} caption="Mia now has €42.50" onDismiss={onDismiss} />,
  );
}

function renderBadgeOverlay() {
  return renderWithProviders(
    <BadgeOverlay badgeKey="helper" name="Helper" description="You did 5 chores." onDismiss={onDismiss} />,
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe("SmashOverlay", () => {
  it.each([
    { name: "deposit", amountMinor: 1000, expectedSource: depositSmash },
    { name: "deduction", amountMinor: -150, expectedSource: deductionSmash },
  ])("plays the $name animation for amountMinor $amountMinor", ({ amountMinor, expectedSource }) => {
    renderSmashOverlay(amountMinor);

    expect(screen.UNSAFE_getByType(fakeNativeViews.LottiePlayer).props.source).toBe(expectedSource);
  });

  it("announces the signed amount and the caption", () => {
    renderSmashOverlay(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("+€10.00. Mia now has €42.50");
  });

  it("plays the impact pattern and then the success pattern", () => {
    const { haptics } = renderSmashOverlay();

    advanceTime(1900);

    expect(haptics.playedPatterns).toEqual(["impact", "success"]);
  });

  it("dismisses 600 ms after the animation finishes", () => {
    renderSmashOverlay();

    fireEvent(screen.getByTestId("lottie-player"), "finish");
    advanceTime(600);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it("dismisses on a timeout when the player never finishes", () => {
    renderSmashOverlay();

    advanceTime(3500);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it("dismisses once when pressed twice", () => {
    renderSmashOverlay();

    fireEvent.press(screen.getByRole("button", { name: "Tap to continue" }));
    fireEvent.press(screen.getByRole("button", { name: "Tap to continue" }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it("dismisses on Android Back", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    renderSmashOverlay();

    addEventListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 });

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it("mounts no player under reduced motion", () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    renderSmashOverlay();

    expect(screen.getByTestId("smash-animation")).not.toBeEmptyElement();
    expect(screen.queryByTestId("lottie-player")).toBeNull();
  });
});

describe("BadgeOverlay", () => {
  it("stays open after its animation finishes", () => {
    renderBadgeOverlay();

    fireEvent(screen.getByTestId("lottie-player"), "finish");
    advanceTime(60_000);

    expect(onDismiss).not.toHaveBeenCalled();
  });

  it("dismisses when its button is pressed", () => {
    renderBadgeOverlay();

    fireEvent.press(screen.getByRole("button", { name: "Continue" }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
