import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createDeviceAdapters } from "./src/adapters/device/createDeviceAdapters";
import { App } from "./src/App";

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
