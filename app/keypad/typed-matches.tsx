import { useStore } from "zustand";

import { CallerRow } from "@/components/caller-row";
import { HighlightedText } from "@/components/ui/highlighted-text";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { getCallerKind } from "@/lib/callers/labels";
import { canSearchDirectory } from "@/lib/keypad/directory-search";
import { findNameRange, findNumberRange } from "@/lib/keypad/highlight";
import { parseKeypadQuery, type KeypadQuery } from "@/lib/keypad/query";
import { searchT9Index, type T9Match } from "@/lib/keypad/t9";
import { useRuntime } from "@/lib/runtime/context";

import { BusinessMatches } from "./business-matches";
import { useRowProps } from "./use-row-props";

const MAX_CONTACT_COUNT = 8;

/** The contacts and listings that match `input`, and `input` itself once it is a full number. */
export function TypedMatches({ input }: { input: string }) {
  const { keypad, services } = useRuntime();
  const index = useStore(keypad.indexStore, (state) => state.index);
  const identifyParty = useIdentifyCaller();
  const getRowProps = useRowProps();

  const query = parseKeypadQuery(input, services.config.homeRegion);
  const matches = query ? searchT9Index(index, query.digits, query.nationalDigits, MAX_CONTACT_COUNT) : [];
  const typedCaller = identifyParty({ dialString: input, presentation: "allowed" });
  const searchesDirectory = query && !typedCaller.contactMatch && canSearchDirectory(input, query, matches);

  function renderMatch({ contact, phone, matchedField }: T9Match, { digits, nationalDigits }: KeypadQuery) {
    // Contacts can share a number, so the row names the one that matched.
    const caller = {
      ...identifyParty({ dialString: phone.number, presentation: "allowed" }),
      contactMatch: { contact, phone },
      name: contact.name,
      title: contact.name,
    };
    const nameRange = matchedField === "name" ? findNameRange(contact.name, digits) : null;
    const numberRange =
      matchedField === "number" ? findNumberRange(caller.formattedNumber, nationalDigits) : null;
    return (
      <CallerRow
        key={contact.id}
        {...getRowProps(caller)}
        title={<HighlightedText text={contact.name} range={nameRange} />}
        subtitle={
          <>
            {phone.label} · <HighlightedText text={caller.formattedNumber} range={numberRange} />
          </>
        }
      />
    );
  }

  return (
    <>
      {query && matches.map((match) => renderMatch(match, query))}
      {searchesDirectory && <BusinessMatches input={input} query={query} />}
      {matches.length === 0 && typedCaller.number !== null && (
        <CallerRow
          {...getRowProps(typedCaller)}
          subtitle={getCallerKind(typedCaller) ?? "See reports, save or block"}
        />
      )}
    </>
  );
}
