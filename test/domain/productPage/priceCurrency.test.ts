import { buildJsonLd, buildMetaTag, buildPriceTags, buildProduct, extractPrice } from "./pageFixtures";

describe("the currency of an extracted price", () => {
  it.each([
    ["14.99", "EUR", "EUR"],
    ["14.99", " pln ", "PLN"],
    ["14.99", "&euro;", "EUR"],
    ["14.99", "RMB", "CNY"],
    ["14.99", "HRK", "HRK"],
    ["$14.99", "CAD", "CAD"],
    ["£14.99*", "", "GBP"],
    ["14,99 zł", "", "PLN"],
    ["R$ 14,99", "", "BRL"],
    ["AU $14.99", "", "AUD"],
    ["$14.99 NZD", "", "NZD"],
    ["EUR14.99", "", "EUR"],
    ["ab 14,99 € inkl. MwSt.", "", "EUR"],
    ["￥1,500", "", "JPY"],
  ])("with amount %j and currency %j is %s", async (amount, currency, expectedCurrency) => {
    expect(await extractPrice(buildPriceTags(amount, currency))).toMatchObject({
      currency: expectedCurrency,
    });
  });

  it.each([
    ["$45", "shop.example.ca", "en-US", "CAD"],
    ["$45", "shop.example.com.au", "en", "AUD"],
    ["$45", "shop.example.com.co", "es", "COP"],
    ["$45", "shop.example.co", "en", "USD"],
    ["$45", "shop.example", "en-NZ", "NZD"],
    ["$45", "shop.example.de", "de", "USD"],
    ["$45", "shop.example", "", "USD"],
    ["45 kr.", "shop.example.dk", "en", "DKK"],
    ["kr 45,-", "shop.example", "nb", "NOK"],
    ["¥45", "shop.example", "zh-Hans-CN", "CNY"],
  ])("for %s on %s in locale %j is %s", async (amount, host, locale, expectedCurrency) => {
    const price = await extractPrice(
      `<html lang="${locale}">${buildPriceTags(amount)}`,
      `https://${host}/robot`,
    );

    expect(price).toMatchObject({ currency: expectedCurrency });
  });

  it("follows og:locale for a shared symbol", async () => {
    const markup = buildMetaTag("og:locale", "en_CA") + buildPriceTags("$45");

    expect(await extractPrice(markup)).toEqual({ amount: "45.00", currency: "CAD" });
  });

  it.each(["45", "$45"])("comes from other markup for the amount %j", async (price) => {
    const markup =
      buildJsonLd(buildProduct({ offers: { price } })) + buildMetaTag("og:price:currency", "AUD");

    expect(await extractPrice(markup)).toEqual({ amount: "45.00", currency: "AUD" });
  });

  it("is null when the page states no currency, whatever its host", async () => {
    const price = await extractPrice(buildPriceTags("45"), "https://shop.example.ca/robot");

    expect(price).toEqual({ amount: "45.00", currency: null });
  });
});
