import { type ReactElement, useState } from "react";
import { SAMPLE_LINKS } from "../sampleShop/sampleLinks";
import { PanelSection } from "./PanelSection";

export function SampleLinkSection(): ReactElement {
  const [copiedUrl, setCopiedUrl] = useState<string | null>(null);

  async function copyUrl(url: string): Promise<void> {
    await navigator.clipboard.writeText(url);
    setCopiedUrl(url);
  }

  return (
    <PanelSection title="Sample links" hint="A browser cannot read real shops">
      <div className="button-row">
        {SAMPLE_LINKS.map(({ label, url }) => (
          <button key={url} title={url} aria-pressed={url === copiedUrl} onClick={() => void copyUrl(url)}>
            {label}
          </button>
        ))}
      </div>
      <p role="status">
        {copiedUrl === null ? "Click one to copy it, then paste it into a wishlist." : `Copied ${copiedUrl}`}
      </p>
    </PanelSection>
  );
}
