import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Playwright's `test`, which also fails on any console error or uncaught exception. */
export const test = baseTest.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ context }, runTest) => {
      const errorMessages: string[] = [];
      context.on("console", (message) => {
        if (message.type() === "error") errorMessages.push(`${message.text()} (${message.location().url})`);
      });
      context.on("weberror", (webError) => errorMessages.push(webError.error().stack ?? ""));

      await runTest();

      expect(errorMessages, "console errors").toEqual([]);
    },
    { auto: true },
  ],
});
