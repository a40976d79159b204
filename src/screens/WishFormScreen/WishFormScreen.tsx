import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../../components/common/Flex";
import { AmountField } from "../../components/forms/AmountField";
import { FormScreen } from "../../components/forms/FormScreen";
import { PhotoButton } from "../../components/forms/PhotoButton";
import { PictureGrid } from "../../components/forms/PictureGrid";
import { TextField } from "../../components/forms/TextField";
import { FetchOutcomeBanner } from "../../components/wishlist/FetchOutcomeBanner";
import { WISH_ICON_STYLES } from "../../components/wishlist/wishIconStyles";
import { WishPicture } from "../../components/wishlist/WishPicture";
import { MAX_TEXT_LENGTH } from "../../domain/text";
import { WISH_ICONS } from "../../domain/wishItem";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { ScreenProps } from "../../navigation/routes";
import { getFieldError } from "../../text/errorMessages";
import { RemoveWishSheet } from "../common/RemoveWishSheet";
import { ShopLink } from "./ShopLink";
import { useWishFormScreen } from "./useWishFormScreen";

const ICON_OPTIONS = WISH_ICONS.map((icon) => ({ value: icon, label: WISH_ICON_STYLES[icon].label }));

export function WishFormScreen({ route }: ScreenProps<"WishForm">): ReactElement {
  const { wishItem, fetchedPrice, unreachableUrl } = route.params;
  const { form, error, saveWish } = useWishFormScreen(route.params);
  const { values, setValues } = form;
  const { isShort } = useCompactLayout();
  const deletion = useDisclosure();
  const editTitle = fetchedPrice ? "Check your wish" : "Edit wish";
  return (
    <FormScreen
      title={wishItem ? editTitle : "Add by hand"}
      guard={form}
      error={error}
      submitLabel={fetchedPrice ? "Done" : "Save wish"}
      deleteAction={wishItem && { label: "Delete wish", onPress: deletion.openSheet }}
      onSubmit={saveWish}
    >
      {fetchedPrice || unreachableUrl ? <FetchOutcomeBanner price={fetchedPrice} /> : null}
      <Column gap="sm" style={styles.preview}>
        <WishPicture wishItem={values} size={isShort ? 64 : 112} />
        {values.url !== null && <ShopLink url={values.url} />}
      </Column>
      <TextField
        label="What is it?"
        maxLength={MAX_TEXT_LENGTH}
        value={values.title}
        error={getFieldError(error, "title")}
        onChangeText={(title) => setValues({ title })}
      />
      <AmountField
        label="Price"
        placeholder="Add the price"
        amountMinor={values.priceMinor}
        error={getFieldError(error, "amount")}
        onChange={(priceMinor) => setValues({ priceMinor: priceMinor || null })}
      />
      <PictureGrid
        label="Picture"
        shape="square"
        options={ICON_OPTIONS}
        renderPicture={(icon, size) => <WishPicture wishItem={{ icon, imageUri: null }} size={size} />}
        value={values.imageUri === null ? values.icon : null}
        onSelect={(icon) => setValues({ icon, imageUri: null })}
      />
      <PhotoButton hasPhoto={values.imageUri !== null} onImported={(imageUri) => setValues({ imageUri })} />
      {wishItem && deletion.isOpen && (
        <RemoveWishSheet wishItem={wishItem} onRemoved={form.closeForm} onClose={deletion.closeSheet} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center" },
});
