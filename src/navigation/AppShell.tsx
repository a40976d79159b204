import { useMemo, type ReactElement, type ReactNode } from "react";
import { SmashOverlay } from "../components/celebration/SmashOverlay";
import { OverlayContainer } from "../components/common/OverlayContainer";
import { ToastProvider } from "../components/common/ToastProvider";
import { sumAmounts } from "../domain/money";
import { useAppStore } from "../hooks/useAppStore";
import { useCatchUp } from "../hooks/useCatchUp";
import { useCurrencyFormatter } from "../hooks/useCurrencyFormatter";
import { FormatterContext, useFormatter } from "../hooks/useFormatter";
import { useReminderSync } from "../hooks/useReminderSync";
import { useSessionExpiry } from "../hooks/useSessionExpiry";
import { getDisplayCurrency } from "../services/household/currency";
import { describeBalanceChanges } from "../text/paymentLabels";
import { RootNavigator } from "./RootNavigator";

/** Everything that needs an open database. */
export function AppShell(): ReactElement {
  return (
    <FormatterProvider>
      <ToastProvider>
        <SmashLayer>
          <RootNavigator />
        </SmashLayer>
        <AppLifecycle />
      </ToastProvider>
    </FormatterProvider>
  );
}

function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const context = useAppStore((state) => state.context);
  const formatter = useCurrencyFormatter(useMemo(() => getDisplayCurrency(context), [context]));
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

function SmashLayer({ children }: { children: ReactNode }): ReactElement {
  const formatter = useFormatter();
  const balanceChanges = useAppStore((state) => state.balanceChanges);
  const setBalanceChanges = useAppStore((state) => state.setBalanceChanges);
  const overlay = balanceChanges.length > 0 && (
    <SmashOverlay
      amountMinor={sumAmounts(balanceChanges)}
      caption={describeBalanceChanges(balanceChanges, formatter)}
      onDismiss={() => setBalanceChanges([])}
    />
  );
  return <OverlayContainer overlay={overlay}>{children}</OverlayContainer>;
}

function AppLifecycle(): null {
  useSessionExpiry();
  useCatchUp();
  useReminderSync();
  return null;
}
