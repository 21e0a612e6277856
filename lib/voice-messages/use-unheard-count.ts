import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";

/** 0 for a guest. Messages of blocked senders are not counted. */
export function useUnheardCount(): number {
  const { session, rules: rulesStore, recordings } = useRuntime();
  const { unheardQuery, isSenderBlocked } = recordings.voiceMessages;
  const isSignedIn = useStore(session.store, (state) => state.user !== null);
  const rules = useStore(rulesStore);
  const { data } = useQuery({ ...unheardQuery, enabled: isSignedIn });
  return (data?.items ?? [])
    .filter(({ senderNumber }) => !isSenderBlocked(senderNumber, rules))
    .reduce((total, { unheardCount }) => total + unheardCount, 0);
}
