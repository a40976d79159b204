import type { ReactElement } from "react";
import { storedNotifications, storedPermission } from "../storage/storedValues";
import { emitAppVisibility } from "./appFrame";
import { PanelSection } from "./PanelSection";
import { usePolledValue } from "./usePolledValue";

const TIME_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeStyle: "short" });

function togglePermission(): void {
  storedPermission.setValue(storedPermission.getValue() === "granted" ? "denied" : "granted");
  emitAppVisibility("visible");
}

export function NotificationSection(): ReactElement {
  const isGranted = usePolledValue(() => storedPermission.getValue() === "granted");
  const notifications = usePolledValue(() =>
    Object.entries(storedNotifications.getValue())
      .map(([id, notification]) => ({ id, ...notification }))
      .sort((first, second) => first.timestamp - second.timestamp),
  );
  return (
    <PanelSection title="Reminders" hint={`${notifications.length} scheduled`}>
      <button role="switch" aria-checked={isGranted} onClick={togglePermission}>
        Allow notifications
      </button>
      <ul>
        {notifications.map(({ id, timestamp, text }) => (
          <li key={id}>
            <time>{TIME_FORMAT.format(timestamp)}</time>
            {text}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
