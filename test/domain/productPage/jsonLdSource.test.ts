import { extractProduct } from "../../../src/domain/productPage/extractProduct";
import { buildJsonLd, buildProduct, extractAmount, extractFromMarkup, PAGE_URL } from "./pageFixtures";

const OTHER_PRODUCT = buildProduct({ name: "Batteries", offers: { price: "3.00" } });
const PRODUCT_JSON = JSON.stringify(buildProduct());

describe("JSON-LD", () => {
  it.each([
    ["a product", buildProduct()],
    ["an array", [{ "@type": "WebSite" }, null, buildProduct()]],
    ["@graph", { "@graph": [buildProduct()] }],
    ["mainEntity", { "@type": "ItemPage", mainEntity: buildProduct() }],
    ["a lower-case type", buildProduct({ "@type": "product" })],
    ["a list of type URLs", buildProduct({ "@type": ["Thing", "https://schema.org/Product"] })],
    ["capitalized properties", { "@type": "Product", Offers: { Price: "14.99" } }],
    ["a book", buildProduct({ "@type": "Book" })],
    ["a variant", { "@type": "ProductGroup", hasVariant: [buildProduct()] }],
    ["the first of several products", [buildProduct(), OTHER_PRODUCT]],
    ["the product with the page's URL", [OTHER_PRODUCT, buildProduct({ url: `${PAGE_URL}/` })]],
    ["a second node for the same product", [buildProduct({ offers: undefined }), buildProduct()]],
  ])("reads the price from %s", async (_name, json) => {
    expect(await extractAmount(buildJsonLd(json))).toBe("14.99");
  });

  it.each([
    ["a number", { price: 14.99 }],
    ["the first priced offer", [{ price: 0 }, { price: "14.99" }, { price: "9.99" }]],
    ["an AggregateOffer", { "@type": "AggregateOffer", lowPrice: "14.99", highPrice: "20" }],
    ["an AggregateOffer's offers", { "@type": "AggregateOffer", offers: [{ price: "14.99" }] }],
    ["a priceSpecification", { priceSpecification: { price: "14.99" } }],
    [
      "a sale",
      { priceSpecification: [{ price: 20, priceType: "https://schema.org/ListPrice" }, { price: 14.99 }] },
    ],
    [
      "an offer with shipping",
      { priceSpecification: [{ price: 4, "@type": "DeliveryChargeSpecification" }, { price: 14.99 }] },
    ],
    [
      "an offer with a member price",
      { priceSpecification: [{ price: 9, validForMemberTier: {} }, { price: 14.99 }] },
    ],
  ])("reads the selling price from %s", async (_name, offers) => {
    expect(await extractAmount(buildJsonLd(buildProduct({ offers })))).toBe("14.99");
  });

  it("selects the offer that the query string names", async () => {
    const offers = [
      { url: "/toys/robot?variant=1", price: "14.99" },
      { url: "/toys/robot?variant=12", price: "24.99" },
    ];

    const amount = await extractAmount(
      buildJsonLd(buildProduct({ offers })),
      `${PAGE_URL}?ref=share&variant=12`,
    );

    expect(amount).toBe("24.99");
  });

  it("selects the variant that the path names", async () => {
    const hasVariant = [
      buildProduct({ url: `${PAGE_URL}/red` }),
      buildProduct({ url: `${PAGE_URL}/gold`, offers: { price: "24.99" } }),
    ];

    const amount = await extractAmount(
      buildJsonLd({ "@type": "ProductGroup", hasVariant }),
      `${PAGE_URL}/gold`,
    );

    expect(amount).toBe("24.99");
  });

  it.each([
    ["a recommendation", [buildProduct({ offers: undefined }), OTHER_PRODUCT]],
    ["a related product", buildProduct({ offers: undefined, isRelatedTo: OTHER_PRODUCT })],
    ["a list item", { "@type": "ItemList", itemListElement: [OTHER_PRODUCT] }],
    ["the shop's app", { "@type": "MobileApplication", offers: { price: "1.99" } }],
  ])("ignores the price of %s", async (_name, json) => {
    expect(await extractAmount(buildJsonLd(json))).toBeNull();
  });

  it.each([
    ["CDATA in block comments", `/*<![CDATA[*/${PRODUCT_JSON}/*]]>*/`],
    ["CDATA in line comments", `//<![CDATA[\n${PRODUCT_JSON}\n//]]>`],
    ["an HTML comment", `<!--${PRODUCT_JSON}-->`],
    ["a trailing semicolon", `${PRODUCT_JSON};`],
    ["trailing commas", '{"@type":"Product","url":"https://a.example/","offers":[{"price":"14.99",},],}'],
    ["a raw line break", '{"@type":"Product","name":"12\\" Toy\r\nRobot","offers":{"price":"14.99"}}'],
    ["an invalid escape", `{"@type":"Product","name":"Mia\\'s","offers":{"price":"14.99"}}`],
  ])("repairs JSON with %s", async (_name, json) => {
    expect(await extractAmount(buildJsonLd(json))).toBe("14.99");
  });

  it.each(["", "null", "42", '{"@type":', '{"@type":7,"@graph":"x"}'])(
    "skips the script %j",
    async (json) => {
      expect(await extractAmount(buildJsonLd(json) + buildJsonLd(buildProduct()))).toBe("14.99");
    },
  );

  it.each([["/a.jpg"], [["/a.jpg", "/b.jpg"]], [{ url: "/a.jpg" }], [[{ contentUrl: "/a.jpg" }]]])(
    "reads the image %j",
    async (image) => {
      const product = await extractFromMarkup(buildJsonLd(buildProduct({ image })));

      expect(product?.imageUrl).toBe("https://shop.example/a.jpg");
    },
  );

  it("reads the first variant's image when the product group has none", async () => {
    const json = { "@type": "ProductGroup", hasVariant: [buildProduct({ image: "/a.jpg" })] };

    expect((await extractFromMarkup(buildJsonLd(json)))?.imageUrl).toBe("https://shop.example/a.jpg");
  });

  it("uses the decoded name when the page has no title", async () => {
    const product = await extractProduct(buildJsonLd(buildProduct({ name: "Paint &amp; Play" })), PAGE_URL);

    expect(product?.title).toBe("Paint & Play");
  });
});
