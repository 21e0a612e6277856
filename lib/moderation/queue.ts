import { infiniteQueryOptions } from "@tanstack/react-query";
import type { CountryCode } from "libphonenumber-js";

import { readData, type ApiClient } from "@/lib/api/client";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { formatNumber } from "@/lib/numbers/phone-number";
import type { Core } from "@/lib/runtime/core";

export type QueueItem = Schemas["QueueItem"];
export type Decision = Schemas["ModerationDecision"]["decision"];

const QUEUE_QUERY_KEY = [ACCOUNT_QUERY_KEY, "moderation-queue"];
export const MAX_NOTE_LENGTH = 200;

export const DECISION_ERROR_MESSAGES = {
  already_decided: "Someone else has already dealt with this.",
  business_exists: "This business is already in the directory, so reject this suggestion.",
  queue_item_not_found: "This suggestion was withdrawn.",
  moderator_required: "Only moderators can do this.",
};

export function getQueueQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: QUEUE_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/moderation/queue", { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Reloads the queue after a failure too, since another moderator may have decided the item. */
export async function sendDecision(
  { api, queryClient }: Core,
  id: string,
  body: { decision: Decision; note: string },
) {
  await api
    .POST("/moderation/{id}", { params: { path: { id } }, body })
    .finally(() => queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY }));
}

export function getItemTitle(item: QueueItem, homeRegion: CountryCode): string {
  if (item.kind === "dispute") return formatNumber(item.reputation.number, homeRegion);
  return (item.business ?? item.after).name ?? "";
}
