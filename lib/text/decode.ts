import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/** Decodes `bytes` in the encoding that their byte order mark names, and otherwise in `encoding`. */
export function decodeText(bytes: Uint8Array, encoding = "utf-8"): string {
  return legacyHookDecode(bytes, encoding);
}
