/** The properties of a JSON-LD object by lower-case name, since shops vary the case. */
export type JsonLdNode = ReadonlyMap<string, unknown>;

// A script is read in one synchronous step, which these limits keep short.
export const MAX_SCRIPT_LENGTH = 256 * 1024;
const MAX_REPAIR_LENGTH = 64 * 1024;
const MAX_NODE_COUNT = 250;
const MAX_PROPERTY_COUNT = 60;
const MAX_TEXT_LENGTH = 2048;

// Matches strings too, so that their contents are never taken for a comment or a trailing comma.
const STRING_OR_INVALID_SYNTAX =
  /"(?:[^"\\]+|\\[^])*"?|\/\*[^]*?(?:\*\/|$)|\/\/.*|<!\[CDATA\[|\]\]>|<!--|-->|;|,(?=\s*[}\]])/g;
const ESCAPE_OR_CONTROL_CHARACTER = /(\\["\\/bfnrtu])|\\|[^ -\uffff]/g;

/** The top-level nodes of a script, with those in `@graph` and `mainEntity`. */
export function parseJsonLd(script: string): JsonLdNode[] {
  const json =
    parseJson(script) ?? (script.length <= MAX_REPAIR_LENGTH ? parseJson(repairJson(script)) : null);
  const rootNodes = toNodes([json]);
  const graphNodes = [...rootNodes, ...getChildNodes(rootNodes, "@graph")];
  return [...graphNodes, ...getChildNodes(graphNodes, "mainentity")];
}

export function getChildNodes(nodes: JsonLdNode[], property: string): JsonLdNode[] {
  return toNodes(nodes.map((node) => node.get(property)));
}

/** The property's first value, or "" when that is not a string or is oversized. */
export function getText(node: JsonLdNode, property: string): string {
  const value = node.get(property);
  const firstValue: unknown = Array.isArray(value) ? value[0] : value;
  return typeof firstValue === "string" && firstValue.length <= MAX_TEXT_LENGTH ? firstValue.trim() : "";
}

export function hasType(node: JsonLdNode, typePattern: RegExp): boolean {
  return flattenValues([node.get("@type")]).some(
    (type) => typeof type === "string" && typePattern.test(type),
  );
}

/** Each JSON-LD property holds either one value or an array of them. */
function flattenValues(values: unknown[]): unknown[] {
  return ([] as unknown[]).concat(...values.filter(Boolean)).slice(0, MAX_NODE_COUNT);
}

function toNodes(values: unknown[]): JsonLdNode[] {
  return flattenValues(values)
    .filter((value): value is Record<string, unknown> => typeof value === "object" && value !== null)
    .map((object) => {
      const properties = Object.keys(object).slice(0, MAX_PROPERTY_COUNT);
      return new Map(properties.map((property) => [property.toLowerCase(), object[property]]));
    });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Removes what templates leave in JSON: comments, CDATA markers, trailing commas and semicolons. */
function repairJson(text: string): string {
  return text.replace(STRING_OR_INVALID_SYNTAX, (match) =>
    match.startsWith('"') ? repairString(match) : "",
  );
}

/** Drops the backslash of an invalid escape and replaces a raw line break or tab with a space. */
function repairString(literal: string): string {
  return literal.replace(
    ESCAPE_OR_CONTROL_CHARACTER,
    (match, validEscape?: string) => validEscape ?? (match === "\\" ? "" : " "),
  );
}
