import { useMemo, type ReactElement, type ReactNode } from "react";
import { BadgeOverlay } from "../components/celebration/BadgeOverlay";
import { OverlayContainer } from "../components/common/OverlayContainer";
import { useAppStore } from "../hooks/useAppStore";
import { useCommand } from "../hooks/useCommand";
import { useFormatter } from "../hooks/useFormatter";
import { findUnseenBadge, markBadgeSeen } from "../services/badges/badges";
import { BADGE_NAMES, describeBadge } from "../text/badgeLabels";

interface BadgeCelebrationLayerProps {
  childId: string;
  children: ReactNode;
}

/** Celebrates each badge once, after any smash animation. */
export function BadgeCelebrationLayer({ childId, children }: BadgeCelebrationLayerProps): ReactElement {
  const formatter = useFormatter();
  const context = useAppStore((state) => state.context);
  const isSmashPlaying = useAppStore((state) => state.balanceChanges.length > 0);
  const unlock = useMemo(() => findUnseenBadge(context, childId), [context, childId]);
  const markSeen = useCommand(markBadgeSeen, { isRepeatable: true });

  // A failing write would otherwise make the overlay impossible to dismiss.
  const overlay = unlock && !isSmashPlaying && !markSeen.error && (
    <BadgeOverlay
      key={unlock.id}
      badgeKey={unlock.badgeKey}
      name={BADGE_NAMES[unlock.badgeKey]}
      description={describeBadge(unlock.badgeKey, formatter).achievement}
      onDismiss={() => markSeen.run(unlock.id)}
    />
  );
  return <OverlayContainer overlay={overlay}>{children}</OverlayContainer>;
}
