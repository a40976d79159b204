import { extractFromMarkup, extractPrice } from "./pageFixtures";

function buildPrice(text: string, extraClass = "") {
  return `<span class="a-price ${extraClass}"><span class="a-offscreen">${text}</span><span>${text}</span></span>`;
}

function buildBuyBox(content: string) {
  return `<div id="corePriceDisplay_desktop_feature_div">${content}</div>`;
}

const VISUAL_ONLY_PRICE = `<span class="a-price"><span class="a-offscreen"> </span>
  <span><span>£</span><span>14<span>.</span></span><span>99</span></span></span>`;

describe("Amazon's markup", () => {
  it("prefers #productTitle to the document title", async () => {
    const product = await extractFromMarkup('<span id="productTitle">\n  Dancing Robot\n</span>');

    expect(product?.title).toBe("Dancing Robot");
  });

  it.each([
    'data-old-hires="https://images.example/a.jpg" src="https://images.example/small.jpg"',
    'data-a-dynamic-image="{&quot;https://images.example/a.jpg&quot;:[500,500]}" src="data:image/gif;base64,AA"',
    'data-old-hires="" src="https://images.example/a.jpg"',
  ])("reads #landingImage with %s", async (attributes) => {
    const product = await extractFromMarkup(`<img id="landingImage" ${attributes}>`);

    expect(product?.imageUrl).toBe("https://images.example/a.jpg");
  });

  it.each([
    ["after a sponsored product", buildPrice("£3.00") + buildBuyBox(buildPrice("£14.99"))],
    ["after a list price", buildBuyBox(buildPrice("£20.00", "a-text-price") + buildPrice("£14.99"))],
    ["in a price table", buildBuyBox(buildPrice("£14.99", "a-text-price apexPriceToPay"))],
    ["with a blank screen-reader copy", buildBuyBox(VISUAL_ONLY_PRICE)],
    ["in the older layout", '<span id="priceblock_ourprice">£14.99</span>'],
  ])("reads the buy box price %s", async (_name, markup) => {
    expect(await extractPrice(markup)).toEqual({ amount: "14.99", currency: "GBP" });
  });

  it("ignores another product's price when the buy box is empty", async () => {
    expect(await extractPrice(buildBuyBox("Currently unavailable") + buildPrice("£3.00"))).toBeNull();
  });
});
