import type { ReactElement } from "react";
import { SchedulePreview } from "../../components/allowance/SchedulePreview";
import { toChildOption } from "../../components/children/toChildOption";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { AmountField } from "../../components/forms/AmountField";
import { ChoiceChips, type ChoiceOption } from "../../components/forms/ChoiceChips";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormScreen } from "../../components/forms/FormScreen";
import { SegmentedField } from "../../components/forms/SegmentedField";
import { toOptions } from "../../components/forms/toOptions";
import { MAX_DAY_OF_MONTH } from "../../domain/allowanceSchedule";
import { toDate, toLocalDate } from "../../domain/localDate";
import { useAdapters } from "../../hooks/useAdapters";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { ScreenProps } from "../../navigation/routes";
import { getFieldError } from "../../text/errorMessages";
import { FREQUENCY_LABELS, getWeekdayName } from "../../text/scheduleLabels";
import { useAllowanceFormScreen } from "./useAllowanceFormScreen";

const FREQUENCY_OPTIONS = toOptions(FREQUENCY_LABELS);

const DAY_OF_MONTH_OPTIONS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function listWeekdayOptions(firstWeekday: number): ChoiceOption<number>[] {
  return Array.from({ length: 7 }, (_, offset) => {
    const weekday = (firstWeekday + offset) % 7;
    return {
      value: weekday,
      label: getWeekdayName(weekday).slice(0, 3),
      accessibilityLabel: getWeekdayName(weekday),
    };
  });
}

export function AllowanceFormScreen({ route }: ScreenProps<"AllowanceForm">): ReactElement {
  const { rule } = route.params;
  const { firstWeekday } = useAdapters().locale;
  const { form, children, plan, error, saveRule, removal } = useAllowanceFormScreen(
    route.params.childId,
    rule,
  );
  const { values, setValues } = form;
  const columnCount = useCompactLayout().isNarrow ? 4 : 7;
  const deletion = useDisclosure();
  return (
    <FormScreen
      title={rule ? "Edit allowance" : "New allowance"}
      guard={form}
      error={error}
      submitLabel="Save allowance"
      footer={<SchedulePreview plan={plan} />}
      deleteAction={rule && { label: "Delete allowance", onPress: deletion.openSheet }}
      onSubmit={saveRule}
    >
      <AmountField
        label="Amount"
        amountMinor={values.amountMinor}
        error={getFieldError(error, "amount")}
        onChange={(amountMinor) => setValues({ amountMinor })}
      />
      <ChoiceChips
        label="For"
        options={children.map(toChildOption)}
        value={values.childId}
        onSelect={(childId) => setValues({ childId })}
      />
      <SegmentedField
        label="How often"
        options={FREQUENCY_OPTIONS}
        value={values.frequency}
        onChange={(frequency) => setValues({ frequency })}
      />
      {values.frequency === "monthly" ? (
        <SegmentedField
          label="Day of the month"
          columnCount={columnCount}
          options={DAY_OF_MONTH_OPTIONS}
          value={values.dayOfMonth}
          onChange={(dayOfMonth) => setValues({ dayOfMonth })}
        />
      ) : (
        <SegmentedField
          label="Payday"
          columnCount={columnCount}
          options={listWeekdayOptions(firstWeekday)}
          value={values.weekday}
          onChange={(weekday) => setValues({ weekday })}
        />
      )}
      <DateTimeField
        label="Start date"
        hint={rule && "Changes never add or alter past paydays."}
        mode="date"
        value={toDate(values.startDate)}
        onChange={(date) => setValues({ startDate: toLocalDate(date) })}
      />
      {rule && deletion.isOpen && (
        <ConfirmSheet
          title="Delete this allowance?"
          message="It stops paying. Money already paid stays in the pot."
          confirmLabel="Delete"
          isDestructive
          error={removal.error?.message}
          onConfirm={() => removal.run(rule.id)}
          onClose={deletion.closeSheet}
        />
      )}
    </FormScreen>
  );
}
