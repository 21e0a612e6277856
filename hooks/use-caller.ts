import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { identifyCaller, type Caller } from "@/lib/callers/caller";
import { isHiddenParty, type CallParty, type CallScreening, type KnownReputation } from "@/lib/calls/call";
import { toE164 } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { useLiveUpdates } from "./use-live-updates";

/** Returns a function that identifies a party from what is on the phone. It makes no request, so lists use it. */
export function useIdentifyCaller() {
  const { services, addressBook, rules: rulesStore, offlineList } = useRuntime();
  const { homeRegion } = services.config;
  const rules = useStore(rulesStore);
  const findContact = useStore(addressBook.store, (state) => state.findContact);
  const offlineReputations = useStore(offlineList.store, (state) => state.reputationsByNumber);

  return function identifyParty(
    party: CallParty,
    reputation?: KnownReputation | null,
    contactName?: string | null,
  ): Caller {
    return identifyCaller(party, {
      homeRegion,
      rules,
      contactName,
      contactMatch: findContact(party.dialString),
      reputation: reputation ?? offlineReputations.get(toE164(party.dialString, homeRegion) ?? "") ?? null,
    });
  };
}

/** Identifies `party`, and keeps the answer live. A number is looked up only once it is known not to be a contact's. */
export function useCaller(
  party: CallParty & { screening?: CallScreening | null },
  storedReputation?: KnownReputation | null,
) {
  const { services, addressBook, reputations } = useRuntime();
  const identifyParty = useIdentifyCaller();
  const { status, findContact } = useStore(addressBook.store);
  const contactName = party.screening?.contactName;

  const isContact = Boolean(contactName) || findContact(party.dialString) !== undefined;
  const canLookUp = status === "ready" && !isContact && !isHiddenParty(party);
  const lookupNumber = canLookUp ? toE164(party.dialString, services.config.homeRegion) : null;
  const liveOptions = useLiveUpdates({ numbers: lookupNumber ? [lookupNumber] : [] });
  const lookup = useQuery({
    ...reputations.getQueryOptions(lookupNumber ?? ""),
    ...liveOptions,
    enabled: lookupNumber !== null,
  });

  const cachedReputation = lookupNumber ? reputations.getCached(lookupNumber) : null;
  const reputation =
    lookup.data ?? party.screening?.reputation ?? cachedReputation ?? storedReputation ?? null;
  return { caller: identifyParty(party, reputation, contactName), lookup, reputation };
}
