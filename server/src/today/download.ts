import { MIMEType } from "node:util";

import { decodeBuffer } from "encoding-sniffer";

const MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024;

/** A failed request to a source. The server log shows `code`, and never the URL, which can hold a position. */
class DownloadError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the body of `url`, decoded by its byte order mark, Content-Type or XML declaration. */
export async function downloadText(url: string, timeoutMs: number): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new DownloadError(`http_${response.status}`, `Expected status 200, received ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_DOWNLOAD_BYTES) {
      throw new DownloadError("too_large", `The body must be at most ${MAX_DOWNLOAD_BYTES} bytes`);
    }
    chunks.push(chunk);
  }

  const { params } = new MIMEType(response.headers.get("content-type") ?? "application/xml");
  return decodeBuffer(Buffer.concat(chunks), {
    transportLayerEncodingLabel: params.get("charset") ?? undefined,
    defaultEncoding: "utf-8",
  });
}
