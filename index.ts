import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createDeviceAdapters } from "./src/adapters/device/createDeviceAdapters";
import { App } from "./src/App";

// The splash screen would hide on the first, empty render. <App> hides it once the fonts and the database are ready.
preventAutoHideAsync();

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
