import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList 2.0.2's own jestSetup replaces FlashList with an export that the package no longer has.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
}));

// gluestack's toast renders React Native's deprecated SafeAreaView. Every other warning still prints.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual("react-native/Libraries/Utilities/warnOnce").default;
  return {
    __esModule: true,
    default: (key, message) => {
      if (key !== "safe-area-view-deprecated") warnOnce(key, message);
    },
  };
});

setUpTests();
