import { createWishItemFromLink } from "../../../src/services/wishes/createWishItemFromLink";
import { getActiveWishes } from "../../../src/services/wishes/wishQueries";
import { createChildContext, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { matchErrorCode } from "../../support/matchErrorCode";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

const ROBOT_URL = "https://shop.example/toy-robot";

function pasteLink(pastedText: string, signal = new AbortController().signal) {
  return createWishItemFromLink(createChildContext(context, childId), childId, pastedText, signal);
}

it("saves the title, price and image of the link in shared text", async () => {
  await pasteLink(`Look! Toy Robot ${ROBOT_URL}.`);

  const fileNames = context.adapters.imageStorage.listFileNames();
  expect(fileNames).toHaveLength(1);
  expect(getActiveWishes(context, childId)).toMatchObject([
    { wishItem: { title: "Toy Robot", priceMinor: 1499, url: ROBOT_URL, imageUri: fileNames[0] } },
  ]);
});

it("refuses the link of an active wish item", async () => {
  await pasteLink(ROBOT_URL);

  await expect(pasteLink(ROBOT_URL)).rejects.toThrow(matchErrorCode("url_already_listed"));
});

it.each([
  ["no price", "https://shop.example/dragon-book", { status: "missing" }],
  ["another currency", "https://shop.example/skateboard", { status: "foreign", currencyCode: "USD" }],
])("saves a page with %s unpriced", async (_, url, price) => {
  expect(await pasteLink(url)).toMatchObject({ price });
  expect(getActiveWishes(context, childId)).toMatchObject([{ wishItem: { priceMinor: null } }]);
});

it.each([
  ["a timeout", "https://shop.example/slow-shop"],
  ["a network failure", "https://shop.example/offline"],
  ["a captcha page", "https://shop.example/captcha"],
])("saves nothing after %s", async (_, url) => {
  await expect(pasteLink(url)).rejects.toThrow(matchErrorCode("page_unreachable"));

  expect(getActiveWishes(context, childId)).toEqual([]);
});

it.each(["", "Toy Robot", "ftp://shop.example/toy-robot"])(
  "requests nothing for the text %j",
  async (pastedText) => {
    await expect(pasteLink(pastedText)).rejects.toThrow(matchErrorCode("url_required"));

    expect(context.adapters.pageFetcher.requestedUrls).toEqual([]);
  },
);

it("requests an http link over https", async () => {
  await pasteLink("http://shop.example/toy-robot");

  expect(context.adapters.pageFetcher.requestedUrls).toEqual([ROBOT_URL]);
});

it("resolves the image against the URL after redirects", async () => {
  const html = '<title>Kite</title><meta property="og:image" content="kite.jpg">';
  context.adapters.pageFetcher.addPage("https://short.example/k", html, "https://shop.example/toys/kite");

  await pasteLink("https://short.example/k");

  expect(context.adapters.imageStorage.downloadedUrls).toEqual(["https://shop.example/toys/kite.jpg"]);
});

it("truncates a title to the length limit", async () => {
  context.adapters.pageFetcher.addPage(ROBOT_URL, `<title>${"a".repeat(200)}</title>`);

  expect((await pasteLink(ROBOT_URL))?.wishItem.title).toBe(`${"a".repeat(79)}…`);
});

it("saves the item when the image download fails", async () => {
  context.adapters.imageStorage.isFailing = true;

  await pasteLink(ROBOT_URL);

  expect(getActiveWishes(context, childId)).toMatchObject([
    { wishItem: { priceMinor: 1499, imageUri: null } },
  ]);
});

it("saves nothing when cancelled during the page request", async () => {
  const controller = new AbortController();
  context.adapters.pageFetcher.keepsRequestsPending = true;

  const result = pasteLink(ROBOT_URL, controller.signal);
  controller.abort();

  expect(await result).toBeNull();
  expect(getActiveWishes(context, childId)).toEqual([]);
});

it("saves nothing when cancelled during the image download", async () => {
  const controller = new AbortController();
  jest.spyOn(context.adapters.imageStorage, "downloadImage").mockImplementation(async () => {
    controller.abort();
    throw controller.signal.reason;
  });

  expect(await pasteLink(ROBOT_URL, controller.signal)).toBeNull();
  expect(getActiveWishes(context, childId)).toEqual([]);
});
