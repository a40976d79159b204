import type { ReactElement } from "react";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { toUserError } from "../../text/errorMessages";

/** Shown when start-up or a render fails. */
export function ErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { code, message } = toUserError(error);
  const needsUpdate = code === "database_newer_version";
  return (
    <Screen>
      <EmptyState
        subject="error"
        title={needsUpdate ? "Oinkpot needs an update" : "Something went wrong"}
        message={
          needsUpdate
            ? message
            : "Nothing has been deleted. Check that the phone has free space, then try again."
        }
        action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
      />
    </Screen>
  );
}
