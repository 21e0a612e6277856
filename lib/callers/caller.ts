import type { CountryCode } from "libphonenumber-js";

import type { BusinessSummary, SpamCategory } from "@/lib/api/types";
import { isHiddenParty, type CallParty, type KnownReputation } from "@/lib/calls/call";
import type { ContactMatch } from "@/lib/contacts/contact";
import { formatNumber, isEmergencyNumber, toE164 } from "@/lib/numbers/phone-number";
import { getSpamFlag, type ScreeningRules } from "@/lib/screening/evaluate-call";

export interface SpamLabel {
  category: SpamCategory;
  score: number;
  reportCount: number;
  isOwnReport: boolean;
}

/** Everything that a screen shows about the other party. */
export interface Caller {
  isHidden: boolean;
  dialString: string;
  /** E.164, or null for hidden numbers and codes. */
  number: string | null;
  /** Empty for a hidden number. */
  formattedNumber: string;
  name: string | null;
  /** The name, or else the formatted number. */
  title: string;
  contactMatch: ContactMatch | null;
  business: BusinessSummary | null;
  /** A contact or a number on the allow list, neither of which is ever shown as spam. */
  isTrusted: boolean;
  spam: SpamLabel | null;
}

interface CallerFacts {
  homeRegion: CountryCode;
  rules: ScreeningRules;
  contactMatch: ContactMatch | undefined;
  /** The name that native screening found, which is known before the address book has loaded. */
  contactName?: string | null;
  reputation: KnownReputation | null;
}

function getGenericName(party: CallParty): string | null {
  if (party.presentation === "payphone") return "Payphone";
  if (isHiddenParty(party)) return "Private number";
  return isEmergencyNumber(party.dialString) ? "Emergency services" : null;
}

export function identifyCaller(party: CallParty, facts: CallerFacts): Caller {
  const isHidden = isHiddenParty(party);
  const dialString = isHidden ? "" : party.dialString;
  const number = toE164(dialString, facts.homeRegion);
  const formattedNumber = formatNumber(dialString, facts.homeRegion);
  const contactMatch = (!isHidden && facts.contactMatch) || null;
  const contactName = contactMatch?.contact.name ?? facts.contactName ?? null;
  const isContact = contactName !== null;
  const reputation = isContact ? null : facts.reputation;
  const business = reputation?.business ?? null;
  const flag = getSpamFlag(facts.rules, { number, isContact, reputation });
  const name = contactName || business?.name || getGenericName(party);

  return {
    isHidden,
    dialString,
    number,
    formattedNumber,
    name,
    title: name ?? formattedNumber,
    contactMatch,
    business,
    isTrusted: isContact || (number !== null && facts.rules.allowedNumbers.has(number)),
    spam: flag && {
      category: flag.category,
      score: reputation?.score ?? 0,
      reportCount: reputation?.reportCount ?? 0,
      isOwnReport: flag.reason === "ownReport",
    },
  };
}
