import type { ReactElement } from "react";
import { ChorePicture } from "../../components/artwork/ChorePicture";
import { toChildOption } from "../../components/children/toChildOption";
import { AmountField } from "../../components/forms/AmountField";
import { ChoiceChips } from "../../components/forms/ChoiceChips";
import { FormScreen } from "../../components/forms/FormScreen";
import { PictureGrid } from "../../components/forms/PictureGrid";
import { SegmentedField } from "../../components/forms/SegmentedField";
import { TextField } from "../../components/forms/TextField";
import { toOptions } from "../../components/forms/toOptions";
import { CHORE_ICONS } from "../../domain/chore";
import { MAX_TEXT_LENGTH } from "../../domain/text";
import type { ScreenProps } from "../../navigation/routes";
import { REPEAT_LABELS } from "../../text/choreLabels";
import { getFieldError } from "../../text/errorMessages";
import { CHORE_TEMPLATES } from "./choreTemplates";
import { useChoreFormScreen } from "./useChoreFormScreen";

const REPEAT_OPTIONS = toOptions(REPEAT_LABELS);

const TEMPLATE_OPTIONS = CHORE_TEMPLATES.map(({ title, icon }) => ({
  value: title,
  label: title,
  leading: <ChorePicture icon={icon} size={28} />,
}));

const PICTURE_OPTIONS = CHORE_ICONS.map((icon) => ({ value: icon, label: icon }));

export function ChoreFormScreen({ route }: ScreenProps<"ChoreForm">): ReactElement {
  const { chore } = route.params;
  const { form, children, error, applyTemplate, toggleChild, saveChore } = useChoreFormScreen(
    route.params.childIds,
    chore,
  );
  const { values, setValues } = form;
  return (
    <FormScreen
      title={chore ? "Edit chore" : "New chore"}
      guard={form}
      error={error}
      submitLabel="Save chore"
      onSubmit={saveChore}
    >
      {!chore && (
        <ChoiceChips
          label="Start from an idea"
          layout="scroll"
          options={TEMPLATE_OPTIONS}
          value={values.title}
          onSelect={applyTemplate}
        />
      )}
      <TextField
        label="Chore"
        placeholder="What needs doing?"
        maxLength={MAX_TEXT_LENGTH}
        value={values.title}
        error={getFieldError(error, "title")}
        onChangeText={(title) => setValues({ title })}
      />
      <AmountField
        label="Reward"
        amountMinor={values.rewardMinor}
        error={getFieldError(error, "amount")}
        onChange={(rewardMinor) => setValues({ rewardMinor })}
      />
      {!chore && (
        <ChoiceChips
          label="Who does it?"
          options={children.map(toChildOption)}
          value={values.childIds}
          error={getFieldError(error, "child")}
          onSelect={toggleChild}
        />
      )}
      <SegmentedField
        label="Repeat"
        options={REPEAT_OPTIONS}
        value={values.repeat}
        onChange={(repeat) => setValues({ repeat })}
      />
      <PictureGrid
        label="Picture"
        shape="square"
        columnCount={5}
        options={PICTURE_OPTIONS}
        renderPicture={(icon, size) => <ChorePicture icon={icon} size={size} />}
        value={values.icon}
        onSelect={(icon) => setValues({ icon })}
      />
    </FormScreen>
  );
}
