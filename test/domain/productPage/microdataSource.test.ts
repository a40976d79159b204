import { extractProduct } from "../../../src/domain/productPage/extractProduct";
import { extractAmount, PAGE_URL } from "./pageFixtures";

const PRICE = '<meta itemprop="price" content="14.99">';
const OTHER_PRICE = '<meta itemprop="price" content="3.00">';

function buildItem(type: string, content: string) {
  return `<div itemscope itemtype="https://schema.org/${type}">${content}</div>`;
}

describe("microdata", () => {
  it("reads a product's name, image, price and currency", async () => {
    const html = buildItem(
      "Product",
      `${buildItem("Brand", '<span itemprop="name">Acme</span>')}
      <h1 itemprop="name">Toy Robot</h1><img itemprop="image" src="robot.jpg">
      ${buildItem("Offer", '<p itemprop="price"><span itemprop="priceCurrency">€</span>14,99</p>')}`,
    );

    expect(await extractProduct(html, PAGE_URL)).toEqual({
      title: "Toy Robot",
      imageUrl: "https://shop.example/toys/robot.jpg",
      price: { amount: "14.99", currency: "EUR" },
    });
  });

  it.each([
    ["content rather than text", '<span itemprop="price" content="14.99">about 15</span>'],
    ["text in several elements", '<span itemprop="price">14,<sup>99</sup></span>'],
    ["text beside a script", '<span itemprop="price">14.99<script>track(7)</script></span>'],
    ["an AggregateOffer", buildItem("AggregateOffer", '<b itemprop="lowPrice">14.99</b>')],
    ["a product inside a WebPage", buildItem("WebPage", buildItem("Product", buildItem("Offer", PRICE)))],
    ["the product after a banner", buildItem("Offer", OTHER_PRICE) + buildItem("Product", PRICE)],
    [
      "the product after a list",
      buildItem("ItemList", buildItem("Product", OTHER_PRICE)) + buildItem("Product", PRICE),
    ],
  ])("reads the price from %s", async (_name, markup) => {
    expect(await extractAmount(markup)).toBe("14.99");
  });

  it.each([
    ["a nested product", buildItem("Product", buildItem("Product", buildItem("Offer", OTHER_PRICE)))],
    ["a later product", buildItem("Product", "") + buildItem("Product", OTHER_PRICE)],
    ["a shipping rate", buildItem("Offer", buildItem("DeliveryChargeSpecification", OTHER_PRICE))],
    ["superscript cents with no separator", '<span itemprop="price">14<sup>99</sup></span>'],
    ["cents after a closed element", '<span itemprop="price"><b>14</b>99</span>'],
  ])("reads no price from %s", async (_name, markup) => {
    expect(await extractAmount(markup)).toBeNull();
  });
});
