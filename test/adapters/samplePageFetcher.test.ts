import { samplePageFetcher } from "../../dev/adapters/samplePageFetcher";

function fetchSamplePage(slug: string, signal = new AbortController().signal) {
  return samplePageFetcher.fetchPage(`https://shop.example/${slug}`, signal);
}

describe("samplePageFetcher", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("serves a product page with no delay", async () => {
    expect((await fetchSamplePage("toy-robot")).html).toContain("Toy Robot");
  });

  it("rejects the offline link with no delay", async () => {
    await expect(fetchSamplePage("offline")).rejects.toThrow("unreachable");
  });

  it("rejects the slow link after 10 s", async () => {
    const handleError = jest.fn();
    fetchSamplePage("slow-shop").catch(handleError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError).toHaveBeenCalled();
  });

  it("rejects the slow link when its signal is aborted", async () => {
    const controller = new AbortController();
    const page = fetchSamplePage("slow-shop", controller.signal);

    controller.abort();

    await expect(page).rejects.toThrow("aborted");
  });
});
