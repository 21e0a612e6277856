import { readData, type ApiClient } from "@/lib/api/client";

/** Sets or clears a business's verified mark, and resolves to the updated business. */
export function sendVerification(api: ApiClient, id: string, verified: boolean) {
  return readData(api.PUT("/businesses/{id}/verification", { params: { path: { id } }, body: { verified } }));
}
