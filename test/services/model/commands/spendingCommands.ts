import { cancelSpendRequest, createSpendRequest } from "../../../../src/services/requests/requestCommands";
import {
  approveRequestWithPin,
  approveSpendRequest,
  buyWishItem,
  declineRequestWithPin,
  declineSpendRequest,
} from "../../../../src/services/requests/requestDecisions";
import { createWishItemFromLink } from "../../../../src/services/wishes/createWishItemFromLink";
import { createWishItem, editWishItem, removeWishItem } from "../../../../src/services/wishes/wishCommands";
import { createChildContext, PARENT_PIN } from "../../../support/contexts";
import { buildWishItemInput } from "../../../support/factories";
import type { Command, CommandArguments } from "../commandArguments";

const PRODUCT_URL = "https://shop.example/kite";
const PRODUCT_HTML = `<meta property="og:title" content="Kite">
  <meta property="og:image" content="https://shop.example/kite.png">
  <meta property="product:price:amount" content="12">`;

function buildInput({ text, amountMinor, isEnabled }: CommandArguments) {
  return buildWishItemInput({
    title: text,
    priceMinor: isEnabled ? amountMinor : null,
    url: PRODUCT_URL + text,
  });
}

export const SPENDING_COMMANDS = {
  createWishItem: (context, args) => createWishItem(context, args.child.id, buildInput(args)),
  createWishItemFromLink: (context, { child }) => {
    context.adapters.pageFetcher.addPage(PRODUCT_URL, PRODUCT_HTML);
    return createWishItemFromLink(context, child.id, PRODUCT_URL, new AbortController().signal);
  },
  editWishItem: (context, args) => editWishItem(context, args.wishItem.id, buildInput(args)),
  removeWishItem: (context, { wishItem }) => removeWishItem(context, wishItem.id),
  createSpendRequest: (context, { child, wishItem, amountMinor, text, isEnabled }) => {
    const childId = isEnabled ? child.id : wishItem.childId;
    const input = { childId, amountMinor, reason: text, wishItemId: isEnabled ? null : wishItem.id };
    return createSpendRequest(createChildContext(context, childId), input);
  },
  cancelSpendRequest: (context, { request }) =>
    cancelSpendRequest(createChildContext(context, request.childId), request.id),
  approveSpendRequest: (context, { request }) => approveSpendRequest(context, request.id),
  buyWishItem: (context, { wishItem }) => buyWishItem(context, wishItem.id),
  declineSpendRequest: (context, { request, text }) => declineSpendRequest(context, request.id, text),
  approveRequestWithPin: (context, { request, amountMinor }) =>
    approveRequestWithPin(createChildContext(context, request.childId), PARENT_PIN, request.id, amountMinor),
  declineRequestWithPin: (context, { request, text }) =>
    declineRequestWithPin(createChildContext(context, request.childId), PARENT_PIN, request.id, text),
} satisfies Record<string, Command>;
