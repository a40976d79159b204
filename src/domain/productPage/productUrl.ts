// Besides whitespace and quotes, a URL ends at typographic or CJK punctuation, a symbol or an emoji,
// which share text appends without a space.
const URL_PATTERN =
  /https?:\/\/[^\s<>"`«»\u2000-\u2bff\u3000-\u3004\u3008-\u301f\ud800-\udfff\uff01-\uff0f\uff1a-\uff1f]+/gi;
const OPENING_BRACKETS = "([{";
const CLOSING_BRACKETS = ")]}";
const SENTENCE_PUNCTUATION = ".,;:!?'*";

/** The first http(s) URL in `pastedText`, normalized and without the punctuation that surrounds it. */
export function findProductUrl(pastedText: string): string | null {
  for (const candidate of pastedText.match(URL_PATTERN) ?? []) {
    const url = parseHttpUrl(trimTrailingPunctuation(candidate));
    if (url) return url.href;
  }
  return null;
}

/** iOS and Android release builds block cleartext requests. */
export function upgradeToHttps(url: string): string {
  // Normalization drops an explicit port 80, which does not serve TLS.
  return parseHttpUrl(url)?.href.replace(/^http:/, "https:") ?? url;
}

/** Returns null when `text` is not a valid URL or its scheme is not http(s). */
export function parseHttpUrl(text: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(text, baseUrl);
    return url.protocol === "https:" || url.protocol === "http:" ? url : null;
  } catch {
    return null;
  }
}

/** Cuts `candidate` at its first unbalanced closing bracket, then drops trailing sentence punctuation. */
function trimTrailingPunctuation(candidate: string): string {
  let bracketDepth = 0;
  let endIndex = 0;
  for (let index = 0; index < candidate.length; index += 1) {
    const character = candidate.charAt(index);
    if (OPENING_BRACKETS.includes(character)) bracketDepth += 1;
    if (CLOSING_BRACKETS.includes(character)) bracketDepth -= 1;
    if (bracketDepth < 0) break;
    if (!SENTENCE_PUNCTUATION.includes(character)) endIndex = index + 1;
  }
  return candidate.slice(0, endIndex);
}
