import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";
import { deviceHaptics } from "../../src/adapters/device/deviceHaptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

describe("deviceHaptics", () => {
  it.each([
    ["tap", selectionAsync, []],
    ["impact", impactAsync, ["heavy"]],
    ["success", notificationAsync, ["success"]],
    ["error", notificationAsync, ["error"]],
  ] as const)("plays %s", (pattern, expectedFunction, expectedArguments) => {
    deviceHaptics.playPattern(pattern);

    expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
  });
});
