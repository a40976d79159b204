import type { ReactNode } from "react";
import { useIsAfterFirstPaint } from "../../hooks/useIsAfterFirstPaint";

/** Mounts `children` in a later render, so that the tap which shows them responds in its own frame. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstPaint() && children;
}
