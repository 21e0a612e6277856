import type { ApiClient } from "@/lib/api/client";

import type { OutboxRow } from "./tables";

export async function sendRow(api: ApiClient, { request, number, idempotencyKey, createdAt }: OutboxRow) {
  switch (request.kind) {
    case "report": {
      const { category, note } = request;
      const times = { createdAt: new Date(createdAt).toISOString(), sentAt: new Date().toISOString() };
      return api.POST("/reports", { body: { number, category, note, idempotencyKey, ...times } });
    }
    case "withdrawal":
      return api.DELETE("/reports/{number}", { params: { path: { number } } });
    case "dispute":
      return api.POST("/disputes", { body: { number, idempotencyKey } });
  }
}
