/** Opens the browser's file chooser. Resolves to null when cancelled. */
export function pickBrowserFile(acceptedTypes: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: acceptedTypes });
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}
