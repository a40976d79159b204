import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { findProductUrl } from "../../domain/productPage/productUrl";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import type { StackParamList } from "../../navigation/routes";
import type { ServiceContext } from "../../services/context";
import { createWishItemFromLink } from "../../services/wishes/createWishItemFromLink";
import { toUserError } from "../../text/errorMessages";

interface WishLinkScreenState {
  text: string;
  isFetching: boolean;
  errorMessage: string | null;
  setText(text: string): void;
  pasteLink(): void;
  fetchWish(): void;
  cancelFetch(): void;
  openManualForm(): void;
}

export function useWishLinkScreen(childId: string): WishLinkScreenState {
  const navigation = useAppNavigation();
  const [text, setText] = useState("");
  const [controller, setController] = useState<AbortController | null>(null);

  // Cancelling, a new attempt and leaving the screen each abort the request.
  useEffect(() => () => controller?.abort(), [controller]);

  /** Resolves to the parameters of the form that follows, or to null when cancelled. */
  async function resolveLink(
    context: ServiceContext,
    linkText: string,
  ): Promise<StackParamList["WishForm"] | null> {
    const requestController = new AbortController();
    Keyboard.dismiss();
    setController(requestController);
    try {
      const fetched = await createWishItemFromLink(context, childId, linkText, requestController.signal);
      return fetched && { childId, wishItem: fetched.wishItem, fetchedPrice: fetched.price };
    } catch (error) {
      const unreachableUrl = findProductUrl(linkText);
      if (unreachableUrl === null || toUserError(error).code !== "page_unreachable") throw error;
      return { childId, unreachableUrl };
    } finally {
      setController(null);
    }
  }

  const resolution = useCommand(resolveLink, {
    showsFieldErrors: true,
    onSuccess: (params) => params && navigation.replace("WishForm", params),
  });
  const paste = useCommand(({ adapters }) => adapters.clipboard.getText(), {
    onSuccess: (pastedText) => {
      setText(pastedText);
      resolution.run(pastedText);
    },
  });

  return {
    text,
    isFetching: controller !== null,
    errorMessage: useCurrentError(resolution.error, [text])?.message ?? null,
    setText,
    pasteLink: paste.run,
    fetchWish: () => resolution.run(text),
    cancelFetch: () => setController(null),
    openManualForm: () => navigation.replace("WishForm", { childId }),
  };
}
