import pTimeout from "p-timeout";

import type { NetworkService } from "@/lib/services/network";

import { ConnectionError } from "./errors";

export const HEADERS_TIMEOUT_MS = 15_000;
export const BODY_TIMEOUT_MS = 60_000;

/** React Native's `Response` decodes bytes as Latin-1, so JSON must be given to it as text. */
async function readBody(response: Response): Promise<string | ArrayBuffer | null> {
  if (response.status === 204) return null;
  return response.headers.get("Content-Type")?.includes("json") ? response.text() : response.arrayBuffer();
}

/**
 * Resolves once the whole body has arrived, or rejects with `ConnectionError`. Expo's `fetch` resolves at the
 * headers, and reading its body never settles if the connection fails afterwards.
 */
export async function fetchWithTimeout(network: NetworkService, request: Request): Promise<Response> {
  const controller = new AbortController();
  request.signal?.addEventListener("abort", () => controller.abort());
  try {
    const response = await pTimeout(
      network.fetch(request, { signal: controller.signal }),
      HEADERS_TIMEOUT_MS,
    );
    const body = await pTimeout(readBody(response), BODY_TIMEOUT_MS);
    return new Response(body, { status: response.status, headers: response.headers });
  } catch (error) {
    controller.abort();
    throw new ConnectionError(`${request.method} request received no complete response`, { cause: error });
  }
}
