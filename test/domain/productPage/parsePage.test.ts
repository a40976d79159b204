import { extractProduct } from "../../../src/domain/productPage/extractProduct";
import { parsePage } from "../../../src/domain/productPage/parsePage";
import { buildJsonLd, buildPriceTags, buildProduct, extractAmount, PAGE_URL } from "./pageFixtures";

const PAGE = `<!doctype html>
<html lang="en">
<meta property="og:title" content="Paint &amp;
Play">
<meta property="og:image" content="/a.jpg">
<script type="application/ld+json">
{"@type": "Product", "offers": {"price": "14.99"}}
</script>
<meta itemprop="priceCurrency" content="EUR">
</html>`;

const EXPECTED_PRODUCT = {
  title: "Paint & Play",
  imageUrl: "https://shop.example/a.jpg",
  price: { amount: "14.99", currency: "EUR" },
};

describe("equivalent markup", () => {
  it.each([
    ["no change", PAGE],
    ["upper-case tag and attribute names", PAGE.replace(/<\/?\w+|\w+=/g, (name) => name.toUpperCase())],
    ["upper-case keywords", PAGE.replace(/(property|type|itemprop)="[^"]+"/g, (text) => text.toUpperCase())],
    ["single quotes", PAGE.replace(/="([^"]*)"/g, "='$1'")],
    ["no quotes", PAGE.replace(/="([^"\s]*)"/g, "=$1")],
    ["another attribute order", PAGE.replace(/(\w+="[^"]*") (\w+="[^"]*")/g, "$2 $1")],
    ["CRLF line ends", PAGE.replaceAll("\n", "\r\n")],
    ["CR line ends", PAGE.replaceAll("\n", "\r")],
    ["a byte-order mark", `\ufeff${PAGE}`],
  ])("gives the same product with %s", async (_name, html) => {
    expect(await extractProduct(html, PAGE_URL)).toEqual(EXPECTED_PRODUCT);
  });

  it("gives the same product wherever a chunk ends", async () => {
    const chunkBoundaryIndex = 2 ** 14;
    for (let offset = 0; offset < PAGE.length; offset += 1) {
      const html = " ".repeat(chunkBoundaryIndex - offset) + PAGE;

      expect(await extractProduct(html, PAGE_URL)).toEqual(EXPECTED_PRODUCT);
    }
  });
});

describe("oversized and malformed markup", () => {
  it.each([
    ["a huge script", `<script>${"a < b;".repeat(200_000)}</script>`],
    ["a huge attribute", `<meta property="product:price:amount" content="${"1".repeat(1_000_000)}">`],
    ["huge JSON-LD", buildJsonLd(buildProduct({ offers: [], description: "x".repeat(1_000_000) }))],
    ["deeply nested JSON-LD", buildJsonLd("[".repeat(50_000) + "]".repeat(50_000))],
    ["unclosed elements", "<div><b>".repeat(2000)],
    ["stray end tags", "</div></p></svg><<>".repeat(2000)],
  ])("finds the price after %s", async (_name, markup) => {
    expect(await extractAmount(markup + buildPriceTags("14.99"))).toBe("14.99");
  });

  it("stops at extreme nesting", async () => {
    let elementCount = 0;

    await parsePage("<div>".repeat(400_000), () => (elementCount += 1));

    expect(elementCount).toBeLessThan(20_000);
  });

  it("ignores a price that the end of the page cuts", async () => {
    expect(await extractAmount('<span itemprop="price">14')).toBeNull();
  });
});

describe("time slices", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("waits for a timer once a time slice has elapsed", async () => {
    const visitElement = jest.fn(() => jest.advanceTimersByTime(1));

    const parsing = parsePage("<br>".repeat(5000), visitElement);
    expect(visitElement.mock.calls.length).toBeLessThan(5000);
    await jest.runAllTimersAsync();
    await parsing;

    expect(visitElement).toHaveBeenCalledTimes(5000);
  });

  it("sets no timer within one time slice", () => {
    void parsePage("<br>".repeat(5000), jest.fn());

    expect(jest.getTimerCount()).toBe(0);
  });
});
