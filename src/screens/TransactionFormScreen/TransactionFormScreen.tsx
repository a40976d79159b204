import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/common/AppText";
import { Avatar } from "../../components/common/Avatar";
import { Row } from "../../components/common/Flex";
import { AmountDisplay } from "../../components/forms/AmountDisplay";
import { AmountPresets } from "../../components/forms/AmountPresets";
import { ChoiceChips } from "../../components/forms/ChoiceChips";
import { FieldError } from "../../components/forms/FieldError";
import { FormScreen } from "../../components/forms/FormScreen";
import { Keypad } from "../../components/forms/Keypad";
import { TextField } from "../../components/forms/TextField";
import { toCategoryOption } from "../../components/ledger/categoryStyles";
import { MAX_TEXT_LENGTH } from "../../domain/text";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ScreenProps } from "../../navigation/routes";
import { getFieldError } from "../../text/errorMessages";
import { SPACING } from "../../theme/layout";
import { useTransactionFormScreen } from "./useTransactionFormScreen";

export function TransactionFormScreen({ route }: ScreenProps<"TransactionForm">): ReactElement {
  const { childId, kind } = route.params;
  const { formatMoney } = useFormatter();
  const { isShort } = useCompactLayout();
  const state = useTransactionFormScreen(childId, kind);
  const { child, amount, error } = state;
  const verb = kind === "deposit" ? "Add" : "Take";
  const keypad = <Keypad hasDecimalKey={amount.hasDecimalKey} onKeyPress={amount.pressKey} />;

  // On a short screen the keypad follows the amount, so that both are visible without scrolling.
  return (
    <FormScreen
      title={`${verb} money`}
      guard={state.guard}
      error={error}
      submitLabel={amount.amountMinor ? `${verb} ${formatMoney(amount.amountMinor)}` : `${verb} money`}
      contentStyle={styles.content}
      onSubmit={state.saveTransaction}
    >
      <View style={styles.amount}>
        <Row gap="sm" style={styles.owner}>
          <Avatar child={child} size={isShort ? 24 : 30} />
          <AppText
            color="muted"
            style={styles.ownerText}
          >{`${child.name} has ${formatMoney(child.balanceMinor)}`}</AppText>
        </Row>
        <AmountDisplay input={amount.input} />
        <FieldError message={getFieldError(error, "amount")} isCentered />
      </View>
      <AmountPresets onSelect={amount.setAmountMinor} />
      {isShort && keypad}
      <ChoiceChips
        label="Category"
        isLabelHidden
        options={state.categories.map(toCategoryOption)}
        value={state.category}
        onSelect={state.setCategory}
      />
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        icon="create-outline"
        maxLength={MAX_TEXT_LENGTH}
        value={state.note}
        error={getFieldError(error, "note")}
        onChangeText={state.setNote}
      />
      {!isShort && keypad}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: 0, paddingBottom: SPACING.xs },
  amount: { flexGrow: 1, justifyContent: "center" },
  owner: { justifyContent: "center" },
  ownerText: { flexShrink: 1 },
});
