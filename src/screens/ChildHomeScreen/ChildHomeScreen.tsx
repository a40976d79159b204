import type { ComponentType, ReactElement } from "react";
import { PaymentCoinsCard } from "../../components/children/PaymentCoinsCard";
import { StandardBalanceCard } from "../../components/children/StandardBalanceCard";
import { TeenBalanceCard } from "../../components/children/TeenBalanceCard";
import { YoungBalanceCard } from "../../components/children/YoungBalanceCard";
import { DeferredContent } from "../../components/common/DeferredContent";
import { Entrance } from "../../components/common/Entrance";
import { Column } from "../../components/common/Flex";
import { Screen } from "../../components/common/Screen";
import { PaymentSummaryBanner } from "../../components/ledger/PaymentSummaryBanner";
import type { AgeView } from "../../domain/child";
import { usePaymentSummary } from "../../hooks/usePaymentSummary";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { getChildOverview, type ChildOverview } from "../../services/children/childQueries";
import { ChoreTilesSection, GoalSection, ShortcutsSection } from "./actionSections";
import { ChildHomeHeader } from "./ChildHomeHeader";
import { HistorySection, MonthSection, RecentSection } from "./ledgerSections";

/** Every view has the same information. They differ in order and in the balance card. */
const SECTIONS_BY_AGE_VIEW: Record<AgeView, ComponentType<ChildOverview>[]> = {
  young: [
    YoungBalanceCard,
    GoalSection,
    ChoreTilesSection,
    ShortcutsSection,
    RecentSection,
    HistorySection,
    MonthSection,
  ],
  standard: [StandardBalanceCard, GoalSection, ShortcutsSection, RecentSection, HistorySection, MonthSection],
  teen: [TeenBalanceCard, HistorySection, MonthSection, GoalSection, ShortcutsSection, RecentSection],
};

const VISIBLE_SECTION_COUNT = 3;

export function ChildHomeScreen({ route }: ScreenProps<"ChildHome">): ReactElement {
  const overview = useQuery(getChildOverview, route.params.childId);
  const paymentSummary = usePaymentSummary();
  const sections = SECTIONS_BY_AGE_VIEW[overview.ageView].map((HomeSection, index) => (
    <HomeSection key={index} {...overview} />
  ));
  return (
    <Screen header={<ChildHomeHeader {...overview} />}>
      {overview.ageView === "young" ? (
        <PaymentCoinsCard {...paymentSummary} />
      ) : (
        <PaymentSummaryBanner {...paymentSummary} />
      )}
      <Entrance>
        <Column>
          {sections.slice(0, VISIBLE_SECTION_COUNT)}
          <DeferredContent>{sections.slice(VISIBLE_SECTION_COUNT)}</DeferredContent>
        </Column>
      </Entrance>
    </Screen>
  );
}
