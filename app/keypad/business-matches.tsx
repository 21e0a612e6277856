import { useStore } from "zustand";

import { BusinessRow } from "@/app/directory/business-row";
import { useBusinessSearch } from "@/app/directory/use-business-search";
import { usePosition } from "@/app/maps/use-position";
import { HighlightedText } from "@/components/ui/highlighted-text";
import type { Business } from "@/lib/directory/businesses";
import { getCategoryDetails } from "@/lib/directory/categories";
import { findNameRange } from "@/lib/keypad/highlight";
import type { KeypadQuery } from "@/lib/keypad/query";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { MAX_ROW_FONT_SCALE } from "./use-row-props";

const MAX_MATCH_COUNT = 5;

/** The listings whose name `input` spells or whose number contains it, nearest first. A failed search shows nothing. */
export function BusinessMatches({ input, query }: { input: string; query: KeypadQuery }) {
  const { services, addressBook } = useRuntime();
  const findContact = useStore(addressBook.store, (state) => state.findContact);
  const { position } = usePosition();
  const { businesses } = useBusinessSearch(
    { query: input, mode: "t9", position, sort: position && "distance", limit: MAX_MATCH_COUNT },
    () => true,
  );

  function renderMatch(business: Business) {
    const nameRange = findNameRange(business.name, query.digits);
    // The results of an earlier input stay only while they still match.
    const isMatch = nameRange !== null || business.number.includes(query.nationalDigits);
    if (!isMatch || findContact(business.number)) return null;
    return (
      <BusinessRow
        key={business.id}
        business={business}
        title={<HighlightedText text={business.name} range={nameRange} />}
        subtitle={joinDetails(
          getCategoryDetails(business.category).label,
          !nameRange && formatNumber(business.number, services.config.homeRegion),
        )}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
      />
    );
  }

  return businesses.map(renderMatch);
}
