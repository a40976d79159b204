import type { ReactElement } from "react";
import { AppearanceFields } from "../../components/children/AppearanceFields";
import { Avatar } from "../../components/common/Avatar";
import { Column, Row } from "../../components/common/Flex";
import { AmountField } from "../../components/forms/AmountField";
import { FormScreen } from "../../components/forms/FormScreen";
import { SegmentedField } from "../../components/forms/SegmentedField";
import { TextField } from "../../components/forms/TextField";
import { AGE_VIEWS } from "../../domain/child";
import { MAX_NAME_LENGTH } from "../../domain/text";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { ScreenProps } from "../../navigation/routes";
import { AGE_VIEW_LABELS } from "../../text/ageViewLabels";
import { getFieldError } from "../../text/errorMessages";
import { ClearPinButton } from "./ClearPinButton";
import { DeleteChildSheet } from "./DeleteChildSheet";
import { useChildFormScreen } from "./useChildFormScreen";

const AGE_VIEW_OPTIONS = AGE_VIEWS.map((ageView) => ({
  value: ageView,
  label: AGE_VIEW_LABELS[ageView].name,
}));

export function ChildFormScreen({ route }: ScreenProps<"ChildForm">): ReactElement {
  const { child } = route.params;
  const { form, ageView, error, selectAgeView, saveChild } = useChildFormScreen(child);
  const { values, setValues } = form;
  const deletion = useDisclosure();
  return (
    <FormScreen
      title={child ? "Edit child" : "Add child"}
      guard={form}
      error={error}
      submitLabel="Save"
      deleteAction={child && { label: "Delete child", onPress: deletion.openSheet }}
      onSubmit={saveChild}
    >
      <Row>
        <Avatar child={values} size={80} />
        <Column isFilling>
          <TextField
            label="Name"
            placeholder="First name"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            value={values.name}
            error={getFieldError(error, "name")}
            onChangeText={(name) => setValues({ name })}
          />
        </Column>
      </Row>
      <TextField
        label="Birth year (optional)"
        placeholder="Such as 2018"
        icon="balloon-outline"
        inputMode="numeric"
        value={values.birthYearText}
        error={getFieldError(error, "birthYear")}
        onChangeText={(birthYearText) => setValues({ birthYearText })}
      />
      <AppearanceFields appearance={values} onChange={setValues} />
      {!child && (
        <AmountField
          label="Starting balance (optional)"
          placeholder="What they have already"
          amountMinor={values.startingBalanceMinor}
          error={getFieldError(error, "amount")}
          onChange={(startingBalanceMinor) => setValues({ startingBalanceMinor })}
        />
      )}
      <SegmentedField
        label="Their view of the app"
        hint={AGE_VIEW_LABELS[ageView].description}
        options={AGE_VIEW_OPTIONS}
        value={ageView}
        onChange={selectAgeView}
      />
      {child && <ClearPinButton childId={child.id} />}
      {child && deletion.isOpen && (
        <DeleteChildSheet child={child} guard={form} onClose={deletion.closeSheet} />
      )}
    </FormScreen>
  );
}
