import type { ReactElement } from "react";
import { useIsAfterFirstPaint } from "../../hooks/useIsAfterFirstPaint";
import type { ButtonAction } from "./Button";
import { Card } from "./Card";
import { Column } from "./Flex";
import { SectionHeader } from "./SectionHeader";

/** Enough to fill a screen. The rest mount afterwards. */
const INITIAL_CHILD_COUNT = 8;

interface SectionProps {
  title: string;
  action?: ButtonAction;
  /** Nothing is rendered when this is empty. */
  children: ReactElement[];
  /** Puts `children` in one card, as its rows. */
  isList?: boolean;
}

export function Section({ title, action, children, isList }: SectionProps): ReactElement | null {
  const mountedChildren = useIsAfterFirstPaint() ? children : children.slice(0, INITIAL_CHILD_COUNT);
  if (children.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={title} action={action} />
      {isList ? <Card isList>{mountedChildren}</Card> : mountedChildren}
    </Column>
  );
}
