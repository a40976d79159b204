import { act, renderAsync, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { App } from "../../src/App";
import { startSession, suspendSession } from "../../src/services/auth/sessions";
import { getBadges, markBadgeSeen } from "../../src/services/badges/badges";
import { fakeNativeViews } from "../fakes/fakeNativeViews";
import { createChildContext, type TestContext } from "./contexts";

/** The time between two user actions. It exceeds the double-tap interval. */
const ACTION_INTERVAL_MS = 400;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Runs timers and pending promises. The app's `Clock` is separate and does not move. */
export async function advanceTimers(durationMs = ACTION_INTERVAL_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp({ adapters }: TestContext) {
  await renderAsync(<App adapters={{ ...adapters, ...fakeNativeViews }} />);
  await advanceTimers();
}

/** Launches the app on the device of `context`, logged in with `context.session`. */
export async function renderApp(context: TestContext) {
  if (context.session !== null) {
    startSession(context, context.session);
    suspendSession(context);
  }
  await launchApp(context);
}

/** Opens Child Home with no badge celebration pending. */
export async function renderAppAsChild(context: TestContext, childId: string) {
  const childContext = createChildContext(context, childId);
  for (const unlock of getBadges(childContext, childId).unlocked) markBadgeSeen(childContext, unlock.id);
  await renderApp(childContext);
}

async function setAppState(appState: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Returns to the foreground after `durationMs` in the background. */
export async function backgroundApp({ adapters }: TestContext, durationMs: number) {
  await setAppState("background");
  adapters.clock.advance(durationMs);
  await setAppState("active");
}

/** A cold start, `durationMs` after the app was closed. */
export async function relaunchApp(context: TestContext, durationMs = 0) {
  await setAppState("background");
  await screen.unmountAsync();
  context.adapters.clock.advance(durationMs);
  await launchApp(context);
}
