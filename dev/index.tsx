import { registerRootComponent } from "expo";
import { App } from "../src/App";
import "./page.css";
import { prepareAdapters } from "./prepareAdapters";
import { buildAppQuery } from "./previewUrl";
import { PreviewShell } from "./shell/PreviewShell";

const MIN_SHELL_WIDTH = 860;

const { view, ...options } = Object.fromEntries(new URLSearchParams(location.search));

// The options apply once, so that a reload keeps the data and the clock.
history.replaceState(null, "", view === "app" ? buildAppQuery({}) : location.pathname);

if (view === "app" || innerWidth < MIN_SHELL_WIDTH) {
  void prepareAdapters(options).then((adapters) => registerRootComponent(() => <App adapters={adapters} />));
} else {
  registerRootComponent(() => <PreviewShell initialOptions={options} />);
}
