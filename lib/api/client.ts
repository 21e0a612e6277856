import createClient, { type Client } from "openapi-fetch";

import type { NetworkService } from "@/lib/services/network";

import { ApiError, ConnectionError } from "./errors";
import { fetchWithTimeout } from "./fetch-with-timeout";
import type { paths } from "./schema.generated";
import type { Schemas } from "./types";

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  network: NetworkService;
  getToken(): string | null;
  onTokenRefused(token: string, isAccountDeleted: boolean): void;
}

/** A client whose calls reject with `ApiError` or `ConnectionError`. Read a result with `readData`. */
export function createApiClient({ baseUrl, network, getToken, onTokenRefused }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: (request) => fetchWithTimeout(network, request) });
  client.use({
    onRequest({ request }) {
      const token = getToken();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);
    },
    async onResponse({ request, response }) {
      const contentType = response.headers.get("Content-Type") ?? "";
      if (response.ok && !contentType.startsWith("text/html")) return;
      if (!contentType.startsWith("application/problem+json")) {
        throw new ConnectionError(`Received status ${response.status} with content type "${contentType}"`);
      }
      const { code, detail }: Schemas["Problem"] = await response.json();
      const token = request.headers.get("Authorization")?.replace("Bearer ", "");
      const isAccountDeleted = code === "account_deleted";
      if (token && (code === "unauthenticated" || isAccountDeleted)) onTokenRefused(token, isAccountDeleted);
      throw new ApiError(response.status, code, detail);
    },
  });
  return client;
}

/** The body of a successful call: `await readData(api.GET("/me"))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ConnectionError("The response has no body");
  return data;
}
