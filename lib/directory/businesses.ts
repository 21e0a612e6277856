import { infiniteQueryOptions, queryOptions, type InfiniteData } from "@tanstack/react-query";

import { readData, type ApiClient } from "@/lib/api/client";
import type { Reputation, Schemas } from "@/lib/api/types";
import { REPUTATION_QUERY_KEY } from "@/lib/reputation/reputations";
import type { Core } from "@/lib/runtime/core";
import type { Position } from "@/lib/services/location";
import { joinDetails } from "@/lib/text/format";

import { getCategoryDetails } from "./categories";

export type Business = Schemas["Business"];

export const OPENSTREETMAP_CREDIT = "© OpenStreetMap contributors";

const BUSINESS_QUERY_KEY = "business";
const SEARCH_QUERY_KEY = "business-search";

/** Four decimals are about 11 m, so a drifting position does not repeat the search. */
const POSITION_DECIMAL_COUNT = 4;

export interface BusinessSearch {
  query: string;
  /** With `t9`, digits also match the names that they spell on a keypad. */
  mode?: "text" | "t9";
  categories?: string[];
  position?: Position;
  sort?: "relevance" | "distance";
  limit?: number;
}

/** "Café · 12 Ferry Lane" */
export function describeBusiness({ category, address }: Pick<Business, "category" | "address">): string {
  return joinDetails(getCategoryDetails(category).label, address);
}

/** Codes, and digits after a pause or a wait, can be PINs, so a dial string that has them is never sent. */
export function isSearchableDialString(dialString: string): boolean {
  return /^\+?\d{4,15}$/.test(dialString);
}

export function getBusinessQueryOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [BUSINESS_QUERY_KEY, id],
    queryFn: () => readData(api.GET("/businesses/{id}", { params: { path: { id } } })),
    meta: { isLive: true },
  });
}

export function getSearchQueryOptions(
  api: ApiClient,
  { query, mode, categories, position, sort, limit }: BusinessSearch,
) {
  const parameters = {
    q: query.trim(),
    mode,
    category: categories?.join(),
    lat: position?.lat.toFixed(POSITION_DECIMAL_COUNT),
    lon: position?.lon.toFixed(POSITION_DECIMAL_COUNT),
    sort,
    limit,
  };
  return infiniteQueryOptions({
    queryKey: [SEARCH_QUERY_KEY, parameters],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET("/businesses", { params: { query: { ...parameters, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isLive: true },
  });
}

/** Finds a business in the results of any search, so that its page opens without waiting. */
export function findSearchResult(
  { queryClient }: Pick<Core, "queryClient">,
  id: string,
): Business | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Business[] }>>({ queryKey: [SEARCH_QUERY_KEY] })
    .flatMap(([, results]) => results?.pages.flatMap((page) => page.items) ?? [])
    .find((business) => business.id === id);
}

/** Refetches what a change of one business can affect: searches, and the lookups of its old and new number. */
export function invalidateBusiness(
  { queryClient }: Pick<Core, "queryClient">,
  { id, number }: { id: string; number?: string },
) {
  void queryClient.invalidateQueries({ queryKey: [BUSINESS_QUERY_KEY, id] });
  void queryClient.invalidateQueries({ queryKey: [SEARCH_QUERY_KEY] });
  void queryClient.invalidateQueries({
    queryKey: [REPUTATION_QUERY_KEY],
    predicate: ({ queryKey, state }) =>
      queryKey[1] === number || (state.data as Reputation | undefined)?.business?.id === id,
  });
}
