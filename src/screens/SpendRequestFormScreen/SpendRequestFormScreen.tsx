import type { ReactElement } from "react";
import { Banner } from "../../components/common/Banner";
import { AmountField } from "../../components/forms/AmountField";
import { ChoiceChips, type ChoiceOption } from "../../components/forms/ChoiceChips";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { SpendPreviewCard } from "../../components/requests/SpendPreviewCard";
import { WishPicture } from "../../components/wishlist/WishPicture";
import { MAX_TEXT_LENGTH, truncateText } from "../../domain/text";
import type { WishItem } from "../../domain/wishItem";
import { useFormatter } from "../../hooks/useFormatter";
import type { ScreenProps } from "../../navigation/routes";
import { getFieldError } from "../../text/errorMessages";
import { describeTradeOff } from "../../text/wishLabels";
import { ReasonChips } from "./ReasonChips";
import { useSpendRequestFormScreen } from "./useSpendRequestFormScreen";

const MAX_CHIP_LABEL_LENGTH = 24;

function toWishOption(wishItem: WishItem): ChoiceOption<string> {
  return {
    value: wishItem.id,
    label: truncateText(wishItem.title, MAX_CHIP_LABEL_LENGTH),
    leading: <WishPicture wishItem={wishItem} size={32} />,
  };
}

export function SpendRequestFormScreen({ route }: ScreenProps<"SpendRequestForm">): ReactElement {
  const formatter = useFormatter();
  const { form, child, wishItems, tradeOff, error, toggleWishItem, sendRequest } = useSpendRequestFormScreen(
    route.params.childId,
  );
  const { values, setValues } = form;
  return (
    <FormScreen
      title="Ask to Spend"
      guard={form}
      error={error}
      submitLabel="Send request"
      onSubmit={sendRequest}
    >
      <SpendPreviewCard child={child} amountMinor={values.amountMinor} />
      <AmountField
        label="Amount"
        amountMinor={values.amountMinor}
        error={getFieldError(error, "amount")}
        onChange={(amountMinor) => setValues({ amountMinor })}
      />
      {tradeOff && <Banner tone="gold" icon="hourglass" text={describeTradeOff(tradeOff, formatter)} />}
      <TextField
        label="What is it for?"
        icon="bag-handle-outline"
        maxLength={MAX_TEXT_LENGTH}
        value={values.reason}
        error={getFieldError(error, "reason")}
        onChangeText={(reason) => setValues({ reason })}
      />
      <ReasonChips reason={values.reason} onSelect={(reason) => setValues({ reason, wishItemId: null })} />
      {wishItems.length > 0 && (
        <ChoiceChips
          label="Is it one of your wishes?"
          columnCount={2}
          options={wishItems.map(toWishOption)}
          value={values.wishItemId}
          onSelect={toggleWishItem}
        />
      )}
    </FormScreen>
  );
}
