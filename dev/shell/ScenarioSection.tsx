import type { ReactElement } from "react";
import { DEMO_PIN } from "../scenarios/demoPin";
import { SCENARIOS } from "../scenarios/scenarios";
import { restartApp } from "./appFrame";
import { PanelSection } from "./PanelSection";

export function ScenarioSection(): ReactElement {
  return (
    <PanelSection title="Scenario" hint="Replaces the preview's data">
      <div className="button-row">
        {Object.entries(SCENARIOS).map(([scenario, { label }]) => (
          <button key={scenario} onClick={() => restartApp({ scenario })}>
            {label}
          </button>
        ))}
      </div>
      <p>
        Demo PIN, for the parent and Zara <kbd>{DEMO_PIN}</kbd>
      </p>
    </PanelSection>
  );
}
