import { findProductUrl, upgradeToHttps } from "../../../src/domain/productPage/productUrl";

describe("findProductUrl", () => {
  it.each([
    "https://shop.example/d/abc",
    "  https://shop.example/d/abc\r\n",
    "Look! Toy Robot https://shop.example/d/abc.",
    "Can I have https://shop.example/d/abc?!",
    "Toy Robot (https://shop.example/d/abc).",
    "<https://shop.example/d/abc>",
    "[https://shop.example/d/abc](https://shop.example/d/abc)",
    "'https://shop.example/d/abc'",
    "“https://shop.example/d/abc”",
    "https://shop.example/d/abc…",
    "https://shop.example/d/abc😍",
    "https://shop.example/d/abc\u200b",
    "見て！https://shop.example/d/abc。ロボット",
    "HTTPS://SHOP.EXAMPLE/d/abc",
    "https://shop.example/d/abc or https://shop.example/d/xyz",
    "https://? I mean https://shop.example/d/abc",
  ])("finds the URL in %j", (pastedText) => {
    expect(findProductUrl(pastedText)).toBe("https://shop.example/d/abc");
  });

  it.each([
    "http://shop.example/robot",
    "https://shop.example/Robot_(toy)",
    "https://shop.example:8443/robot,red.html?size[]=2&ref=a.b#reviews",
  ])("keeps all of %s", (url) => {
    expect(findProductUrl(`Look: ${url}`)).toBe(url);
  });

  it.each([
    "",
    "Toy Robot",
    "shop.example/robot",
    "ftp://shop.example/a",
    "file:///a.html",
    "https://",
    "https://...",
  ])("returns null for %j", (pastedText) => {
    expect(findProductUrl(pastedText)).toBeNull();
  });
});

describe("upgradeToHttps", () => {
  it.each([
    ["http://shop.example/a", "https://shop.example/a"],
    ["HTTP://shop.example/a", "https://shop.example/a"],
    ["http://shop.example:80/a", "https://shop.example/a"],
    ["https://shop.example/?from=http://b.example", "https://shop.example/?from=http://b.example"],
  ])("converts %s to %s", (url, expectedUrl) => {
    expect(upgradeToHttps(url)).toBe(expectedUrl);
  });
});
