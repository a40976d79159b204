import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 20;

/** A screen mounts in several renders and then fades in. This waits until no element is added or animating. */
export async function waitUntilStable(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    let previousElementCount = 0;
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise((resolve) => requestAnimationFrame(resolve));
      const elementCount = document.querySelectorAll("*").length;
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === "running" && effect?.getTiming().iterations !== Infinity,
        );
      stableFrameCount = isAnimating || elementCount !== previousElementCount ? 0 : stableFrameCount + 1;
      previousElementCount = elementCount;
    }
  }, STABLE_FRAME_COUNT);
}
