import type { ReactElement } from "react";
import { NextPaymentCard } from "../../components/allowance/NextPaymentCard";
import { PaymentRulesCard } from "../../components/allowance/PaymentRulesCard";
import { NoChildren } from "../../components/children/NoChildren";
import { Entrance } from "../../components/common/Entrance";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useQuery } from "../../hooks/useQuery";
import { getPaymentRules, setAllowanceRuleActive } from "../../services/payments/allowanceRules";

export function AllowanceScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const paymentRules = useQuery(getPaymentRules);
  const activation = useCommand(setAllowanceRuleActive);
  return (
    <Screen header={<TabHeader title="Allowance Rules" />}>
      {paymentRules.length === 0 && (
        <NoChildren
          message="Then set an allowance that pays itself."
          onAddChild={() => navigate("ChildForm", {})}
        />
      )}
      {paymentRules.length > 0 && <NextPaymentCard paymentRules={paymentRules} />}
      {paymentRules.map((rules, index) => (
        <Entrance key={rules.child.id} index={index}>
          <PaymentRulesCard
            {...rules}
            onOpenAllowance={(rule) => navigate("AllowanceForm", { childId: rules.child.id, rule })}
            onOpenInterest={() => navigate("InterestForm", { child: rules.child, rule: rules.interestRule })}
            onSetActive={activation.run}
          />
        </Entrance>
      ))}
    </Screen>
  );
}
