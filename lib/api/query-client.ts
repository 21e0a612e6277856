import { QueryClient } from "@tanstack/react-query";

import { isRetryable } from "./errors";

const MAX_RETRY_COUNT = 1;

/** Queries run offline too, so that local ones work and remote ones fail instead of loading forever. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryable(error),
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Starts the key of every query that holds the signed-in user's data. These are reset when the user changes. */
export const ACCOUNT_QUERY_KEY = "account";
