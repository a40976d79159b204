import { createChildContext, createParentContext } from "./contexts";
import { insertChild } from "./factories";

/** A household in EUR with one child, Mia. `context` has a parent session. */
export async function createFamily(childOverrides?: Parameters<typeof insertChild>[1]) {
  const context = await createParentContext();
  const childId = insertChild(context, childOverrides);
  return { context, childId, childContext: createChildContext(context, childId) };
}
