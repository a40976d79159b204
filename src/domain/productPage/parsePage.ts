import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Parser, type Handler } from "htmlparser2";
import { yieldToEventLoop } from "../yieldToEventLoop";

const CHUNK_LENGTH = 4096;
const TIME_SLICE_MS = 12;
// One end tag can close every open element in a single step, so the depth bounds the longest step.
const MAX_DEPTH = 10_000;
const MAX_NESTED_CAPTURE_COUNT = 8;
const MAX_VALUE_LENGTH = 4096;

/** An element at its start tag. It is valid only during the visit. */
export interface PageElement {
  /** Lower case. */
  readonly tagName: string;
  /** The trimmed value, or "" when the attribute is absent or oversized. */
  getAttribute(name: string): string;
  hasAttribute(name: string): boolean;
  onClose(callback: () => void): void;
  /** Passes the element's text, cut at `maxLength`, to `callback` when the element closes. */
  captureText(callback: (text: string) => void, maxLength?: number): void;
}

type ElementVisitor = (element: PageElement) => void;

/** Visits each element in document order without building a tree, and yields between time slices. */
export async function parsePage(html: string, visitElement: ElementVisitor): Promise<void> {
  const cursor = new ElementCursor(visitElement);
  // Only the values that are read are decoded. Decoding a large JSON attribute builds a string piece by piece.
  const parser = new Parser(cursor, { decodeEntities: false });
  let sliceStartTime = performance.now();
  // parser.end() is not called: it would close an element that the size limit cut, and read "149" as "14".
  for (let index = 0; index < html.length && cursor.depth <= MAX_DEPTH; index += CHUNK_LENGTH) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    parser.write(html.slice(index, index + CHUNK_LENGTH));
  }
}

/** Decodes the entities of an HTML fragment and drops its tags. */
export function toPlainText(fragment: string): string {
  let plainText = "";
  new Parser({ ontext: (text) => (plainText += text) }).end(fragment);
  return plainText;
}

/** Receives the parser's events and presents the latest start tag as a PageElement. */
class ElementCursor implements PageElement, Partial<Handler> {
  tagName = "";
  depth = 0;
  private attributes: Record<string, string> = {};
  private isInScriptOrStyle = false;
  private readonly closeListeners: { depth: number; callback: () => void }[] = [];
  private readonly captures: { depth: number; text: string; maxLength: number }[] = [];
  private readonly visitElement: ElementVisitor;

  constructor(visitElement: ElementVisitor) {
    this.visitElement = visitElement;
  }

  getAttribute(name: string): string {
    const value = this.attributes[name];
    return value === undefined || value.length > MAX_VALUE_LENGTH ? "" : decodeHTMLAttribute(value).trim();
  }

  hasAttribute(name: string): boolean {
    return this.attributes[name] !== undefined;
  }

  onClose(callback: () => void): void {
    this.closeListeners.push({ depth: this.depth, callback });
  }

  captureText(callback: (text: string) => void, maxLength = MAX_VALUE_LENGTH): void {
    if (this.captures.length >= MAX_NESTED_CAPTURE_COUNT) return;
    const capture = { depth: this.depth, text: "", maxLength };
    const isCode = this.isInScriptOrStyle;
    this.captures.push(capture);
    this.onClose(() => {
      this.captures.pop();
      const text = capture.text.slice(0, maxLength);
      callback((isCode ? text : decodeHTML(text)).trim());
    });
  }

  onopentag(tagName: string, attributes: Record<string, string>): void {
    this.separateText();
    this.depth += 1;
    this.tagName = tagName;
    this.attributes = attributes;
    this.isInScriptOrStyle = tagName === "script" || tagName === "style";
    this.visitElement(this);
  }

  ontext(text: string): void {
    if (this.captures.length === 0) return;
    for (const capture of this.captures) {
      const isNestedCode = this.isInScriptOrStyle && capture.depth < this.depth;
      if (!isNestedCode && capture.text.length < capture.maxLength) capture.text += text;
    }
  }

  onclosetag(): void {
    while (this.closeListeners.at(-1)?.depth === this.depth) this.closeListeners.pop()?.callback();
    this.depth -= 1;
    this.isInScriptOrStyle = false;
    this.separateText();
  }

  /** Keeps `14<sup>99</sup>` from reading as 1499. */
  private separateText(): void {
    this.ontext(" ");
  }
}
