import type { ReactElement, ReactNode } from "react";

interface PanelSectionProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export function PanelSection({ title, hint, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p>{hint}</p>
      </header>
      {children}
    </section>
  );
}
