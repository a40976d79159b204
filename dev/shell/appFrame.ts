import { buildAppQuery, type PreviewOptions } from "../previewUrl";

function getAppWindow(): Window {
  const appWindow = document.querySelector("iframe")?.contentWindow;
  if (!appWindow) throw new Error("The app's iframe is not mounted");
  return appWindow;
}

export function restartApp(options: PreviewOptions): void {
  getAppWindow().location.replace(buildAppQuery(options));
}

/** react-native-web reports "hidden" as AppState "background", and "visible" as "active". */
export function emitAppVisibility(visibilityState: DocumentVisibilityState): void {
  const appDocument = getAppWindow().document;
  Object.defineProperty(appDocument, "visibilityState", { value: visibilityState, configurable: true });
  appDocument.dispatchEvent(new Event("visibilitychange"));
  Reflect.deleteProperty(appDocument, "visibilityState");
}
