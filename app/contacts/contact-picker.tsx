import { useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import type { Contact } from "@/lib/contacts/contact";
import type { ContactEntry } from "@/lib/contacts/contact-search";

import { AddressBookGate } from "./address-book-gate";
import { ContactList } from "./contact-list";
import { SearchResults } from "./search-results";

interface ContactPickerProps {
  entries: ContactEntry[];
  onSelect(contact: Contact): void;
  /** The action of the empty state. */
  onCreate(): void;
}

export function ContactPicker({ entries, onSelect, onCreate }: ContactPickerProps) {
  const [query, setQuery] = useState("");
  return (
    <AddressBookGate>
      {entries.length === 0 ? (
        <EmptyState
          icon="people"
          title="No contacts yet"
          message="People you save appear here."
          action={{ label: "Add a contact", onPress: onCreate }}
        />
      ) : (
        <>
          <SearchField label="Search contacts" value={query} onChange={setQuery} className="mb-1.5" />
          {query.trim() === "" ? (
            <ContactList entries={entries} hasSections onSelect={onSelect} />
          ) : (
            <SearchResults entries={entries} query={query} onClear={() => setQuery("")} onSelect={onSelect} />
          )}
        </>
      )}
    </AddressBookGate>
  );
}
