import { createParentContext } from "./contexts";
import { insertChild } from "./factories";

/** A household in EUR with one child, Mia. */
export async function createFamily(childOverrides?: Parameters<typeof insertChild>[1]) {
  const context = await createParentContext();
  return { context, childId: insertChild(context, childOverrides) };
}
