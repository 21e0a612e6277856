import type { z } from "zod";

import type { KeyValueStorage } from "@/lib/services/storage";

/** Resolves to `undefined` if the value is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const text = await storage.getItem(key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
