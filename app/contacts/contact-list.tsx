import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import type { Contact } from "@/lib/contacts/contact";
import type { ContactEntry } from "@/lib/contacts/contact-search";
import { getPrimaryPhone } from "@/lib/contacts/primary-phone";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { AlphabetIndex } from "./alphabet-index";
import { ContactAvatar } from "./contact-avatar";

const MIN_INDEXED_SECTION_COUNT = 5;

/** Makes `number` wrap as a whole, with no-break spaces and a word joiner after each hyphen. */
function preventLineBreaks(number: string): string {
  return number.replaceAll(" ", "\u00A0").replaceAll("-", "-\u2060");
}

interface ContactRowProps {
  contact: Contact;
  onSelect(contact: Contact): void;
  /** Adds a call button. */
  onCall?(number: string): void;
}

function ContactRow({ contact, onSelect, onCall }: ContactRowProps) {
  const { homeRegion } = useRuntime().services.config;
  const phone = getPrimaryPhone(contact);
  const shownPhone = phone ?? contact.phones[0];
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={
        shownPhone
          ? joinDetails(shownPhone.label, preventLineBreaks(formatNumber(shownPhone.number, homeRegion)))
          : "No number"
      }
      accessibilityLabel={contact.name}
      onPress={() => onSelect(contact)}
      action={
        phone &&
        onCall && (
          <IconButton
            icon="call"
            color="primary"
            label={`Call ${contact.name}`}
            onPress={() => onCall(phone.number)}
          />
        )
      }
    />
  );
}

/** A string is the letter that heads a section. */
type ListItem = ContactEntry | string;

function insertSectionLetters(entries: ContactEntry[]): ListItem[] {
  const items: ListItem[] = [];
  entries.forEach((entry, index) => {
    if (entry.section !== entries[index - 1]?.section) items.push(entry.section);
    items.push(entry);
  });
  return items;
}

interface ContactListProps extends Omit<ContactRowProps, "contact"> {
  entries: ContactEntry[];
  /** Search results are in order of relevance, so they have no sections. */
  hasSections: boolean;
  header?: ReactElement;
}

export function ContactList({ entries, hasSections, header, ...rowProps }: ContactListProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = hasSections ? insertSectionLetters(entries) : entries;
  const letters = hasSections ? items.filter((item) => typeof item === "string") : [];

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={(item) => (typeof item === "string" ? `section ${item}` : item.contact.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === "string" ? (
              <SectionTitle title={item} />
            ) : (
              <ContactRow contact={item.contact} {...rowProps} />
            )
          }
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: 16 }}
        />
      </View>
      {letters.length >= MIN_INDEXED_SECTION_COUNT && (
        <AlphabetIndex
          letters={letters}
          onSelect={(letter) =>
            listRef.current?.scrollToIndex({ index: items.findIndex((item) => item === letter) })
          }
        />
      )}
    </View>
  );
}
