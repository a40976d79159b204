import type { ReactElement } from "react";
import { getSelectedLocale, PREVIEW_LOCALES } from "../adapters/browserLocale";
import { restartApp } from "./appFrame";
import { PanelSection } from "./PanelSection";
import { usePolledValue } from "./usePolledValue";

export function LocaleSection(): ReactElement {
  const selectedLocale = usePolledValue(getSelectedLocale);
  return (
    <PanelSection title="Locale" hint="Restarts the app">
      <div className="button-row">
        {PREVIEW_LOCALES.map(({ languageTag }) => (
          <button
            key={languageTag}
            aria-pressed={languageTag === selectedLocale.languageTag}
            onClick={() => restartApp({ locale: languageTag })}
          >
            {languageTag}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
