import type { CountryCode } from "libphonenumber-js";
import type { StoreApi } from "zustand";

import { UserFacingError } from "@/lib/api/error-message";
import type { CallLog } from "@/lib/call-log/call-log";
import { isHiddenParty, type CallParty, type CallScreening } from "@/lib/calls/call";
import type { AddressBook } from "@/lib/contacts/address-book";
import { getNumberKey, isInternationalNumber, toE164 } from "@/lib/numbers/phone-number";
import type { Reputations } from "@/lib/reputation/reputations";

import { evaluateCall, type ScreeningRules } from "./evaluate-call";
import type { ScreeningSettings } from "./settings";

interface ScreenerSources {
  homeRegion: CountryCode;
  rules: StoreApi<ScreeningRules>;
  settings: ScreeningSettings;
  addressBook: AddressBook;
  reputations: Reputations;
  callLog: CallLog;
}

const NO_EARLIER_CALLS = { lastOutgoingCallAt: null, lastIncomingCallAt: null, storedReputation: null };

/** Gathers the context of `evaluateCall` for the calls that no native service has screened. */
export function createScreener({
  homeRegion,
  rules,
  settings,
  addressBook,
  reputations,
  callLog,
}: ScreenerSources) {
  /** With `waitsForLookup`, the decision uses the server's answer if that arrives within the lookup timeout. */
  async function screenParty(party: CallParty, waitsForLookup: boolean): Promise<CallScreening> {
    await addressBook.firstLoad;
    const dialString = isHiddenParty(party) ? "" : party.dialString;
    const { status, findContact } = addressBook.store.getState();
    const contact = findContact(dialString)?.contact;
    // While the address book is unreadable, any caller may be a contact.
    const isContact = contact !== undefined || status !== "ready";
    const number = toE164(dialString, homeRegion);
    const { storedReputation, ...earlierCalls } = number
      ? await callLog.readHistory(number)
      : NO_EARLIER_CALLS;

    const lookupNumber = isContact ? null : number;
    if (lookupNumber && waitsForLookup) await reputations.waitForLookup(lookupNumber);
    const reputation = lookupNumber ? (reputations.getCached(lookupNumber) ?? storedReputation) : null;

    const decision = evaluateCall(rules.getState(), {
      ...earlierCalls,
      number: getNumberKey(dialString, homeRegion) || null,
      isContact,
      isInternational: isInternationalNumber(dialString, homeRegion),
      reputation,
      lastEmergencyCallAt: settings.getState().lastEmergencyCallAt,
      now: Date.now(),
    });
    return { decision, contactName: contact?.name ?? null, reputation };
  }

  return {
    /** What a call from `party` would get now. */
    async checkParty(party: CallParty): Promise<CallScreening> {
      await addressBook.firstLoad;
      if (addressBook.store.getState().status !== "ready") {
        throw new UserFacingError(
          "Ringwell can’t read your contacts, so only your block list applies for now.",
        );
      }
      return screenParty(party, true);
    },
    /** A warning can be added while the phone rings, so ringing waits only if a score could silence or block. */
    screenIncomingCall(party: CallParty): Promise<CallScreening> {
      const categoryActions = Object.values(rules.getState().categoryActions);
      return screenParty(
        party,
        categoryActions.some((action) => action !== "warn"),
      );
    },
  };
}
