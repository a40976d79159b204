import type { ReactElement } from "react";
import { ChildCard } from "../../components/children/ChildCard";
import { FamilyTotalCard } from "../../components/children/FamilyTotalCard";
import { NoChildren } from "../../components/children/NoChildren";
import { Button } from "../../components/common/Button";
import { Entrance } from "../../components/common/Entrance";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { PaymentSummaryBanner } from "../../components/ledger/PaymentSummaryBanner";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { FuturePaymentsBanner } from "./FuturePaymentsBanner";
import { useParentHomeScreen } from "./useParentHomeScreen";

export function ParentHomeScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { formatDateWithWeekday, today } = useFormatter();
  const { overviews, totalMinor, inboxCount, paymentSummary, logOut } = useParentHomeScreen();

  function openChildForm(): void {
    navigate("ChildForm", {});
  }

  const header = (
    <TabHeader
      title="Your family"
      overline={formatDateWithWeekday(today)}
      trailing={<IconButton icon="log-out-outline" accessibilityLabel="Log out" onPress={logOut} />}
    />
  );
  if (overviews.length === 0) {
    return (
      <Screen header={header}>
        <NoChildren message="Each child gets a pot of their own." onAddChild={openChildForm} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <FuturePaymentsBanner onRemoved={paymentSummary.dismissSummary} />
      <PaymentSummaryBanner {...paymentSummary} />
      <Entrance>
        <FamilyTotalCard
          totalMinor={totalMinor}
          inboxCount={inboxCount}
          onOpenInbox={() => navigate("Tabs", { screen: "Inbox" })}
        />
      </Entrance>
      {overviews.map((overview, index) => {
        const childId = overview.child.id;
        return (
          <Entrance key={childId} index={index + 1}>
            <ChildCard
              overview={overview}
              onOpen={() => navigate("ChildDetail", { childId })}
              onAddAllowance={() => navigate("AllowanceForm", { childId })}
              onRecord={(kind) => navigate("TransactionForm", { childId, kind })}
            />
          </Entrance>
        );
      })}
      <Button label="Add child" icon="add" variant="tonal" onPress={openChildForm} />
    </Screen>
  );
}
