import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import type { StackParamList } from "../../navigation/routes";
import { createWishItem, editWishItem, type WishItemInput } from "../../services/wishes/wishCommands";
import type { UserError } from "../../text/errorMessages";

interface WishFormScreenState {
  form: Form<WishItemInput>;
  error: UserError | null;
  saveWish(): void;
}

export function useWishFormScreen({
  childId,
  wishItem,
  unreachableUrl,
}: StackParamList["WishForm"]): WishFormScreenState {
  const form = useForm<WishItemInput>({
    title: wishItem?.title ?? "",
    priceMinor: wishItem?.priceMinor ?? null,
    url: wishItem?.url ?? unreachableUrl ?? null,
    imageUri: wishItem?.imageUri ?? null,
    icon: wishItem?.icon ?? "gift",
  });
  const save = useCommand(
    (context) =>
      wishItem
        ? editWishItem(context, wishItem.id, form.values)
        : createWishItem(context, childId, form.values),
    { showsFieldErrors: true, onSuccess: form.closeForm },
  );
  return { form, error: useCurrentError(save.error, form.values), saveWish: save.run };
}
