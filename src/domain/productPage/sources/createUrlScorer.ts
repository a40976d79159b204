import { getText, type JsonLdNode } from "./jsonLdNodes";

/** 0 when the node's `url` is absent or another page's; otherwise 1, plus 1 for each query parameter. */
export type UrlScorer = (node: JsonLdNode) => number;

// Expo implements URL in JavaScript, which is too slow for hundreds of offers in one step.
const PATH_AND_QUERY = /^(?:(?:https?:)?\/\/[^/?#]*)?([^?#]*)\??([^#]*)/i;

export function createUrlScorer(pageUrl: string): UrlScorer {
  const page = splitUrl(pageUrl);
  return (node) => {
    const { path, parameters } = splitUrl(getText(node, "url"));
    // Shops also serve /products/robot under a prefix, such as /en/products/robot.
    const isSamePath = path !== "" && page.path.endsWith(path);
    const isMatch = isSamePath && parameters.every((parameter) => page.parameters.includes(parameter));
    return isMatch ? 1 + parameters.length : 0;
  };
}

function splitUrl(url: string): { path: string; parameters: string[] } {
  const [, path = "", query = ""] = PATH_AND_QUERY.exec(url) ?? [];
  return { path: path.endsWith("/") ? path.slice(0, -1) : path, parameters: query ? query.split("&") : [] };
}
