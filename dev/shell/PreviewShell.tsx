import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { FONT_ASSETS } from "../../src/theme/fontAssets";
import { buildAppQuery, type PreviewOptions } from "../previewUrl";
import { ClockSection } from "./ClockSection";
import { LocaleSection } from "./LocaleSection";
import { NotificationSection } from "./NotificationSection";
import "./panel.css";
import { SampleLinkSection } from "./SampleLinkSection";
import { ScenarioSection } from "./ScenarioSection";
import "./shell.css";

/** The app runs in an iframe, so that its sheets and window dimensions stay within the phone frame. */
export function PreviewShell({ initialOptions }: { initialOptions: PreviewOptions }): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <main className="shell">
      <div className="phone-frame">
        <iframe title="Oinkpot" src={buildAppQuery(initialOptions)} />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <hgroup>
          <h1>Oinkpot</h1>
          <p>Browser preview. These controls are not part of the app.</p>
        </hgroup>
        <ScenarioSection />
        <ClockSection />
        <SampleLinkSection />
        <LocaleSection />
        <NotificationSection />
      </aside>
    </main>
  );
}
