import type { ProductSource } from "./ProductSource";

interface DocumentFields {
  title: string;
  locale: string;
}

/** Reads `<title>` and `<html lang>`. */
export function createDocumentSource(): ProductSource<DocumentFields> {
  const fields = { title: "", locale: "" };
  let svgDepth = 0;
  return {
    visitElement(element): void {
      if (element.tagName === "html") {
        fields.locale ||= element.getAttribute("lang");
      } else if (element.tagName === "svg") {
        svgDepth += 1;
        element.onClose(() => (svgDepth -= 1));
      } else if (element.tagName === "title" && svgDepth === 0) {
        element.captureText((text) => (fields.title ||= text));
      }
    },
    getResult: () => fields,
  };
}
