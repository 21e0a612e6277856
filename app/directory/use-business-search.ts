import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useLiveUpdates } from "@/hooks/use-live-updates";
import { getSearchQueryOptions, type BusinessSearch } from "@/lib/directory/businesses";
import { useRuntime } from "@/lib/runtime/context";

const DEBOUNCE_DELAY_MS = 180;

/** Searches once the user pauses typing, and keeps the results live. Earlier results stay until new ones arrive. */
export function useBusinessSearch(search: BusinessSearch, isEnabled: (query: string) => boolean) {
  const { api } = useRuntime();
  const [query, setQuery] = useState(search.query);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(search.query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search.query]);

  const results = useInfiniteQuery({
    ...getSearchQueryOptions(api, { ...search, query }),
    ...useLiveUpdates({}),
    placeholderData: keepPreviousData,
    enabled: isEnabled(query),
  });
  const businesses = results.data?.pages.flatMap((page) => page.items) ?? [];
  useLiveUpdates({ businessIds: businesses.map((business) => business.id) });
  return { results, businesses, query };
}
