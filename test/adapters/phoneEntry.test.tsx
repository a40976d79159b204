import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { digestStringAsync, getRandomValues } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import "../../index";
import { createDeviceAdapters } from "../../src/adapters/device/createDeviceAdapters";
import { FakeDatabaseFile } from "../fakes/FakeDatabaseFile";

const mockDatabaseFile = new FakeDatabaseFile();

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: () => mockDatabaseFile.openDatabase() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: jest.fn(),
  getRandomValues: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  cancelScheduledNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

describe("the phone entry", () => {
  it("starts the app on the device adapters and reaches the welcome screen", async () => {
    const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

    render(<RootComponent />);

    expect(await screen.findByRole("button", { name: "Get started" })).toBeOnTheScreen();
  });

  it("keeps the splash screen visible past the first render", () => {
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  it("hashes with SHA-256", async () => {
    await createDeviceAdapters().crypto.computeSha256("salt1234");

    expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "salt1234");
  });

  it("takes random bytes from the operating system", () => {
    createDeviceAdapters().crypto.getRandomBytes(16);

    expect(getRandomValues).toHaveBeenCalledWith(new Uint8Array(16));
  });
});
