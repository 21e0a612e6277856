import type { ComponentProps } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { searchContacts } from "@/lib/contacts/contact-search";
import { useRuntime } from "@/lib/runtime/context";

import { ContactList } from "./contact-list";

interface SearchResultsProps extends Pick<
  ComponentProps<typeof ContactList>,
  "entries" | "onSelect" | "onCall"
> {
  query: string;
  onClear(): void;
}

export function SearchResults({ entries, query, onClear, ...rowProps }: SearchResultsProps) {
  const { homeRegion } = useRuntime().services.config;
  const matches = searchContacts(entries, query, homeRegion);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="person-search"
        title="No contacts found"
        message="Try another name, company or number."
        action={{ label: "Show all contacts", onPress: onClear }}
      />
    );
  }
  return <ContactList entries={matches} hasSections={false} {...rowProps} />;
}
