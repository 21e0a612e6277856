import { queryOptions } from "@tanstack/react-query";

import { readData, type ApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";

const UNREGISTERED = { isRegistered: false };

async function fetchRegistration(api: ApiClient, number: string): Promise<{ isRegistered: boolean }> {
  try {
    return await readData(api.GET("/video-registrations/{number}", { params: { path: { number } } }));
  } catch (error) {
    // The phone dials any possible number, but only a valid one can have an account.
    if (error instanceof ApiError && error.code === "invalid_number") return UNREGISTERED;
    throw error;
  }
}

/** The server limits these checks, so a registered number is not checked again while it is cached. */
export function getRegistrationQueryOptions(api: ApiClient, number: string | null) {
  return queryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, "video-registration", number],
    queryFn: async () => (number === null ? UNREGISTERED : fetchRegistration(api, number)),
    staleTime: ({ state }) => (state.data?.isRegistered ? Infinity : 0),
  });
}
