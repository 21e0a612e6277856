import { ConnectionError } from "@/lib/api/errors";
import { BODY_TIMEOUT_MS, fetchWithTimeout, HEADERS_TIMEOUT_MS } from "@/lib/api/fetch-with-timeout";

const JSON_HEADERS = new Headers({ "Content-Type": "application/json" });
const createPendingPromise = () => new Promise(() => {});
const sendRequest = (fetch) => fetchWithTimeout({ fetch }, new Request("http://api.test/me"));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("returns a JSON body with its non-ASCII text", async () => {
  const response = await sendRequest(async () => new Response('"Zoë"', { headers: JSON_HEADERS }));

  expect(await response.json()).toBe("Zoë");
});

test("returns a binary body unchanged", async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0]);

  const response = await sendRequest(async () => new Response(bytes));

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes);
});

test.each([
  { part: "headers", timeoutMs: HEADERS_TIMEOUT_MS, fetch: createPendingPromise },
  {
    part: "body",
    timeoutMs: BODY_TIMEOUT_MS,
    fetch: async () => ({ status: 200, headers: JSON_HEADERS, text: createPendingPromise }),
  },
])("rejects after the timeout for the $part", async ({ timeoutMs, fetch }) => {
  const result = sendRequest(fetch).catch((error) => error);

  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toBeInstanceOf(ConnectionError);
});
