import { useStore } from "zustand";

import { isSearchableDialString } from "@/lib/directory/businesses";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { BusinessRow } from "./business-row";
import { useBusinessSearch } from "./use-business-search";

const MAX_MATCH_COUNT = 5;

/** The listings whose numbers contain what the user has dialed. A failed search shows nothing. */
export function KeypadBusinessMatches({
  dialString,
  maxRowCount,
}: {
  dialString: string;
  maxRowCount: number;
}) {
  const { services, addressBook } = useRuntime();
  const findContact = useStore(addressBook.store, (state) => state.findContact);
  const canSearch = (text: string) => maxRowCount > 0 && isSearchableDialString(text) && !findContact(text);
  const { businesses } = useBusinessSearch({ query: dialString, limit: MAX_MATCH_COUNT }, canSearch);
  if (!canSearch(dialString)) return null;

  // Results of an earlier dial string stay only while they still match.
  const digits = dialString.replace(/^(\+|0+)/, "");
  return businesses
    .filter(({ number }) => number.includes(digits))
    .slice(0, maxRowCount)
    .map((business) => (
      <BusinessRow
        key={business.id}
        business={business}
        subtitle={joinDetails("Directory", formatNumber(business.number, services.config.homeRegion))}
      />
    ));
}
