import { findSampleImage } from "../../../dev/sampleShop/sampleImages";
import { SAMPLE_PAGES } from "../../../dev/sampleShop/samplePages";
import { getSamplePageUrl, SAMPLE_PRODUCTS } from "../../../dev/sampleShop/sampleProducts";
import { extractProduct } from "../../../src/domain/productPage/extractProduct";
import {
  buildJsonLd,
  buildMetaTag,
  buildPriceTags,
  buildProduct,
  extractAmount,
  extractFromMarkup,
  PAGE_URL,
} from "./pageFixtures";

describe("the title", () => {
  it.each([
    ["og:title before <title>", `<title>Shop</title>${buildMetaTag("og:title", "Toy Robot")}`, "Toy Robot"],
    ["name= in place of property=", '<meta name="og:title" content="Toy Robot">', "Toy Robot"],
    [
      "<title> when og:title is blank",
      `${buildMetaTag("og:title", " ")}<title>Toy Robot</title>`,
      "Toy Robot",
    ],
    [
      "the page's <title>, not an SVG's",
      "<svg><title>Basket</title></svg><title>Toy Robot</title>",
      "Toy Robot",
    ],
    [
      "text with entities and line breaks",
      "<title>\n Zo&euml;&#39;s\r\n\tロボット&nbsp;🤖 </title>",
      "Zoë's ロボット 🤖",
    ],
  ])("comes from %s", async (_name, html, expectedTitle) => {
    expect((await extractProduct(html, PAGE_URL))?.title).toBe(expectedTitle);
  });
});

describe("the image", () => {
  it.each([
    ["a.jpg", "https://shop.example/toys/a.jpg"],
    ["/a b.jpg?w=1&amp;h=2", "https://shop.example/a%20b.jpg?w=1&h=2"],
    ["//images.example/a.jpg", "https://images.example/a.jpg"],
    ["http://images.example/a.jpg", "http://images.example/a.jpg"],
    ["file:///a.jpg", null],
    ["data:image/gif;base64,AA", null],
    ["https://", null],
    ["", null],
  ])("with og:image %j is %j", async (content, expectedUrl) => {
    expect((await extractFromMarkup(buildMetaTag("og:image", content)))?.imageUrl).toBe(expectedUrl);
  });

  it("comes from og:image before JSON-LD", async () => {
    const markup = buildJsonLd(buildProduct({ image: "/b.jpg" })) + buildMetaTag("og:image", "/a.jpg");

    expect((await extractFromMarkup(markup))?.imageUrl).toBe("https://shop.example/a.jpg");
  });

  it("falls back when og:image is not http(s)", async () => {
    const markup = buildMetaTag("og:image", "file:///b.jpg") + buildMetaTag("twitter:image", "/a.jpg");

    expect((await extractFromMarkup(markup))?.imageUrl).toBe("https://shop.example/a.jpg");
  });
});

describe("the price", () => {
  const SOURCES_BY_PRIORITY = [
    { name: "offers.price", amount: "1.00", markup: buildJsonLd(buildProduct({ offers: { price: 1 } })) },
    { name: "product:sale_price", amount: "2.00", markup: buildPriceTags("2", "", "product:sale_price") },
    { name: "product:price", amount: "3.00", markup: buildPriceTags("3") },
    { name: "og:price", amount: "4.00", markup: buildPriceTags("4", "", "og:price") },
    {
      name: "offers.lowPrice",
      amount: "5.00",
      markup: buildJsonLd(buildProduct({ offers: { lowPrice: 5 } })),
    },
    { name: "microdata", amount: "6.00", markup: '<meta itemprop="price" content="6">' },
    { name: "Amazon's buy box", amount: "7.00", markup: '<span id="price_inside_buybox">7</span>' },
  ];

  it.each(SOURCES_BY_PRIORITY)("comes from $name before any source of lower priority", async (source) => {
    const sources = SOURCES_BY_PRIORITY.slice(SOURCES_BY_PRIORITY.indexOf(source)).reverse();

    expect(await extractAmount(sources.map(({ markup }) => markup).join(""))).toBe(source.amount);
  });

  it("falls back when a source states 0", async () => {
    const markup = buildJsonLd(buildProduct({ offers: { price: 0 } })) + buildPriceTags("14.99");

    expect(await extractAmount(markup)).toBe("14.99");
  });

  it.each([
    ["a price of 0", buildPriceTags("0.00", "EUR")],
    ["visible text", '<span class="price">€14.99</span>'],
    ["commented-out markup", `<!-- ${buildPriceTags("14.99")} -->`],
  ])("is null for %s", async (_name, markup) => {
    expect(await extractAmount(markup)).toBeNull();
  });
});

describe("an unusable page", () => {
  it.each([
    "",
    '{"error":"blocked"}',
    "\u0000\ufffd\ufffdPNG",
    '<title> </title><div id="app"></div>',
    "<title>Just a moment...</title>",
    "<title>Attention Required! | Firewall</title>",
    "<title>Shop - 404 Page Not Found</title>",
    `<title>Robot or human?</title>${buildMetaTag("og:image", "/logo.png")}`,
    '<title>Shop</title><form action="/errors/validateCaptcha"></form>',
    '<title>Shop</title><iframe src="https://captcha.example/check"></iframe>',
    '<title>Shop</title><div class="g-recaptcha"></div>',
    '<title>shop.example</title><p>Please enable JS</p><script src="https://captcha.example/c.js"></script>',
    SAMPLE_PAGES.get(getSamplePageUrl("captcha")) ?? "<title>Missing sample page</title>",
  ])("gives null: %j", async (html) => {
    expect(await extractProduct(html, PAGE_URL)).toBeNull();
  });
});

describe("a usable page", () => {
  const CAPTCHA = '<div class="g-recaptcha"></div>';

  it.each([
    ["only a title", ""],
    ["a title that starts like a bot wall's", buildMetaTag("og:title", "Robot Checkers")],
    ["a product named like a bot wall", buildMetaTag("og:title", "Access Denied") + buildPriceTags("9.99")],
    ["a captcha and an image", CAPTCHA + buildMetaTag("og:image", "/a.jpg")],
    ["a captcha among many elements", CAPTCHA + "<p>Review</p>".repeat(500)],
  ])("can have %s", async (_name, markup) => {
    expect(await extractFromMarkup(markup)).not.toBeNull();
  });
});

describe("the sample shop", () => {
  it.each(SAMPLE_PRODUCTS)("serves $title with its price and image", async ({ slug, title, offer }) => {
    const url = getSamplePageUrl(slug);

    const product = await extractProduct(SAMPLE_PAGES.get(url) ?? "", url);

    expect(product).toMatchObject({
      title,
      price: offer && { amount: offer.price, currency: offer.priceCurrency },
    });
    expect(findSampleImage(product?.imageUrl ?? "")).toMatch(/^data:image\/svg\+xml/);
  });
});
