/**
 * Lets pending touches and renders run. React Native drains microtasks and `setImmediate` callbacks first, so
 * only a timer yields. A timer costs up to a frame: call this by elapsed time, not once per item.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
