import type { ReactElement } from "react";
import { InterestExample } from "../../components/allowance/InterestExample";
import { AppText } from "../../components/common/AppText";
import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { AmountField } from "../../components/forms/AmountField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { getInterestDueDateAfter } from "../../domain/interest";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useFormatter } from "../../hooks/useFormatter";
import type { ScreenProps } from "../../navigation/routes";
import { getFieldError } from "../../text/errorMessages";
import { useInterestFormScreen } from "./useInterestFormScreen";

export function InterestFormScreen({ route }: ScreenProps<"InterestForm">): ReactElement {
  const { child, rule } = route.params;
  const { formatDate, today } = useFormatter();
  const { form, terms, error, saveRule, removeRule } = useInterestFormScreen(child.id, rule);
  const removal = useDisclosure();
  const nextDueDate = formatDate(getInterestDueDateAfter(today));
  return (
    <FormScreen
      title="Interest"
      guard={form}
      error={error}
      submitLabel={rule ? "Save interest" : "Switch interest on"}
      onSubmit={saveRule}
    >
      <TextField
        label="Monthly rate"
        icon="trending-up"
        inputMode="decimal"
        trailing={<AppText variant="heading">%</AppText>}
        value={form.values.rateText}
        error={getFieldError(error, "rate")}
        onChangeText={(rateText) => form.setValues({ rateText })}
      />
      <AmountField
        label="Most to pay in a month (optional)"
        placeholder="No limit"
        amountMinor={form.values.capMinor}
        error={getFieldError(error, "amount")}
        onChange={(capMinor) => form.setValues({ capMinor: capMinor || null })}
      />
      <InterestExample child={child} terms={terms} />
      <Banner
        tone="violet"
        icon="calendar"
        text={`Paid on the 1st, on last month's average balance. Only days with interest switched on count. Next: ${nextDueDate}.`}
      />
      {rule && <Button label="Switch interest off" variant="text" tone="error" onPress={removal.openSheet} />}
      {removal.isOpen && (
        <ConfirmSheet
          title="Switch interest off?"
          message={`The interest earned so far this month won't be paid on ${nextDueDate}.`}
          confirmLabel="Switch off"
          isDestructive
          onConfirm={removeRule}
          onClose={removal.closeSheet}
        />
      )}
    </FormScreen>
  );
}
