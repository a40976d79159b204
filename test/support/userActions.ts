import { act, fireEvent, fireEventAsync, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { PARENT_PIN } from "./contexts";
import { advanceTimers } from "./renderApp";

type ControlRole = "button" | "checkbox" | "radio" | "switch" | "tab";
type Name = string | RegExp;

/** An open sheet blocks the controls under it. */
function getTopLayer() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

export function getControl(role: ControlRole, name: Name) {
  return getTopLayer().getByRole(role, { name });
}

/** `fireEventAsync` would wait for a command that itself waits for a fake timer. */
async function pressElement(element: ReactTestInstance, pressCount = 1) {
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(element);
  });
}

export async function pressControl(role: ControlRole, name: Name) {
  await pressElement(getControl(role, name));
  await advanceTimers();
}

export async function pressButton(name: Name) {
  await pressControl("button", name);
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: Name) {
  await pressElement(getControl("button", name), 2);
  await advanceTimers();
}

export async function openTab(name: string) {
  await pressControl("tab", name);
}

export async function fillField(label: Name, text: string) {
  await fireEventAsync.changeText(getTopLayer().getByLabelText(label), text);
}

export async function pickDateTime(label: string, localDateTime: string) {
  await fireEventAsync(screen.getByLabelText(label), "change", new Date(localDateTime));
}

/** Types a PIN or an amount on the app's keypad. */
export async function pressKeys(keys: string) {
  for (const key of keys) {
    await pressElement(getTopLayer().getByLabelText(key === "." ? "Decimal separator" : key));
  }
  await advanceTimers();
}

export async function fillAmount(label: string, keys: string) {
  await pressButton(new RegExp(`^${label}.*, `));
  await pressKeys(keys);
  await pressButton("Done");
}

export async function choosePin(pin: string, repeatedPin = pin) {
  for (const keys of [pin, repeatedPin]) {
    await pressKeys(keys);
    await pressButton("Continue");
  }
}

/** Starts on the profile picker. */
export async function logInAsParent({ pin = PARENT_PIN, keepLoggedIn = false } = {}) {
  await pressButton("Parent");
  if (keepLoggedIn) await pressControl("switch", "Keep me logged in");
  await pressKeys(pin);
}

/** Starts on any tab of a child. */
export async function switchToParent() {
  await openTab("Home");
  await pressButton("Switch profile");
  await logInAsParent();
}

/** Starts on any tab of the parent. */
export async function switchToChild(name: string) {
  await openTab("Home");
  await pressButton("Log out");
  await pressButton(name);
}

/** Opens a row of Settings that asks for the PIN. */
export async function openProtectedSetting(name: string) {
  await openTab("Settings");
  await pressButton(name);
  await pressKeys(PARENT_PIN);
}

export async function dismissSmash() {
  await pressButton("Tap to continue");
}

export async function dismissBadges() {
  while (screen.queryByText("New badge!")) await pressButton("Continue");
}
