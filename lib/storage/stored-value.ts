import type { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";

export type StoredSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Resolves to `undefined` if the value is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: StoredSchema<Value>,
): Promise<Value | undefined> {
  try {
    const text = await storage.getItem(key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
