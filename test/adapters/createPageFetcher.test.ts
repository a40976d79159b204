import { once } from "node:events";
import { createServer, type RequestListener, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { createPageFetcher } from "../../src/adapters/device/createPageFetcher";

const HTML_HEADERS = { "Content-Type": "text/html; charset=utf-8" };
const TWO_MEGABYTES = 2 * 1024 * 1024;

let server: Server | undefined;

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const firstRequest = once(server, "request");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    firstRequest,
    responseClosed: firstRequest.then(([, response]) => once(response, "close")),
  };
}

function fetchPage(url: string, signal = new AbortController().signal, fetchFunction = fetch) {
  return createPageFetcher(fetchFunction).fetchPage(url, signal);
}

function sendEndlessBody(_request: unknown, response: ServerResponse) {
  const writeChunk = () => response.write("x".repeat(100_000));
  response.writeHead(200, HTML_HEADERS).on("drain", writeChunk);
  writeChunk();
}

/** Resolves once the client has the headers of a response whose body never ends. */
async function startSlowDownload(signal?: AbortSignal) {
  const { origin, firstRequest, responseClosed } = await startServer((_request, response) => {
    response.writeHead(200, HTML_HEADERS).write("<title>");
  });
  const fetchSpy = jest.fn(fetch);
  const page = fetchPage(origin, signal, fetchSpy);
  const [, response] = await firstRequest;
  await fetchSpy.mock.results[0]?.value;
  return { page, response, responseClosed };
}

afterEach(() => {
  jest.useRealTimers();
  server?.close().closeAllConnections();
  server = undefined;
});

describe("a page request", () => {
  it("follows redirects and reports the final URL", async () => {
    const { origin } = await startServer((request, response) => {
      if (request.url === "/short") response.writeHead(301, { Location: "/moved" }).end();
      else if (request.url === "/moved") response.writeHead(302, { Location: "/robot" }).end();
      else response.writeHead(200, HTML_HEADERS).end("<title>Robot</title>");
    });

    expect(await fetchPage(`${origin}/short`)).toEqual({
      html: "<title>Robot</title>",
      finalUrl: `${origin}/robot`,
    });
  });

  it("asks for uncached HTML without cookies", async () => {
    const { origin, firstRequest } = await startServer((_request, response) => response.end());
    const fetchSpy = jest.fn(fetch);

    await fetchPage(origin, undefined, fetchSpy);

    const [request] = await firstRequest;
    expect(request.headers).toMatchObject({
      accept: expect.stringMatching(/^text\/html/),
      "cache-control": "no-store",
    });
    expect(fetchSpy).toHaveBeenCalledWith(origin, expect.objectContaining({ credentials: "omit" }));
  });

  it("decodes characters that span chunks", async () => {
    const html = "€🤖".repeat(100_000);
    const { origin } = await startServer((_request, response) =>
      response.writeHead(200, HTML_HEADERS).end(html),
    );

    expect((await fetchPage(origin)).html).toBe(html);
  });

  it("keeps the first 2 MB of an endless body and ends the transfer", async () => {
    const { origin, responseClosed } = await startServer(sendEndlessBody);

    const { html } = await fetchPage(origin);
    await responseClosed;

    expect(html.length).toBe(TWO_MEGABYTES);
  });
});

describe("a failed page request", () => {
  it.each([403, 404, 503])("rejects status %i", async (status) => {
    const { origin } = await startServer((_request, response) =>
      response.writeHead(status, HTML_HEADERS).end(),
    );

    await expect(fetchPage(origin)).rejects.toThrow(`status ${status} is not 2xx`);
  });

  it.each(["application/json", "application/pdf", "image/png"])("rejects a body of type %s", async (type) => {
    const { origin } = await startServer((_request, response) =>
      response.setHeader("Content-Type", type).end("{}"),
    );

    await expect(fetchPage(origin)).rejects.toThrow(`content-type ${type} is not HTML`);
  });

  it("rejects a redirect loop", async () => {
    const { origin } = await startServer((_request, response) =>
      response.writeHead(302, { Location: "/" }).end(),
    );

    await expect(fetchPage(origin)).rejects.toHaveProperty("cause.message", "redirect count exceeded");
  });

  it("rejects a connection that drops during the body", async () => {
    const { page, response } = await startSlowDownload();

    response.destroy();

    await expect(page).rejects.toHaveProperty("message", "terminated");
  });

  it("rejects a URL that is not http(s) without fetching it", async () => {
    const fetchMock = jest.fn();

    await expect(fetchPage("file:///page.html", undefined, fetchMock)).rejects.toThrow("is not http(s)");
    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe("the 10 s timeout", () => {
  beforeEach(() => jest.useFakeTimers());

  it("rejects when no headers arrive", async () => {
    const { origin, firstRequest } = await startServer(jest.fn());
    const page = fetchPage(origin);
    await firstRequest;

    jest.advanceTimersByTime(10_000);

    await expect(page).rejects.toThrow("timeout of 10000 ms exceeded");
  });

  it("rejects a slow body although data still arrives", async () => {
    const { page, response } = await startSlowDownload();

    jest.advanceTimersByTime(9_000);
    response.write("Robot");
    await jest.advanceTimersByTimeAsync(999);
    jest.advanceTimersByTime(1);

    await expect(page).rejects.toThrow("timeout of 10000 ms exceeded");
  });

  it("accepts a body that ends 1 ms before the timeout", async () => {
    const { page, response } = await startSlowDownload();

    jest.advanceTimersByTime(9_999);
    response.end("Robot</title>");

    expect((await page).html).toBe("<title>Robot</title>");
  });

  it("is cleared when the body ends", async () => {
    const { page, response } = await startSlowDownload();

    response.end();
    await page;

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("cancellation", () => {
  it("rejects and ends the transfer", async () => {
    const controller = new AbortController();
    const { page, responseClosed } = await startSlowDownload(controller.signal);

    controller.abort();

    await expect(page).rejects.toHaveProperty("code", "ERR_CANCELED");
    await responseClosed;
  });

  it("sends no request when the signal is already aborted", async () => {
    const fetchMock = jest.fn();

    const page = fetchPage("https://shop.example/robot", AbortSignal.abort(), fetchMock);

    await expect(page).rejects.toHaveProperty("code", "ERR_CANCELED");
    expect(fetchMock).not.toHaveBeenCalled();
  });
});
