import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { TabScreen } from "@/components/tab-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { SearchField } from "@/components/ui/search-field";
import { useDialer } from "@/hooks/use-dialer";
import type { Contact } from "@/lib/contacts/contact";

import { AddressBookGate } from "./address-book-gate";
import { ContactList } from "./contact-list";
import { FavoritesRow } from "./favorites-row";
import { KindSwitch } from "./kind-switch";
import { SearchResults } from "./search-results";
import { useContactExport } from "./use-contact-export";
import { useContactIndex, useIsBusiness } from "./use-contacts";

function NoContactsState({ isBusiness }: { isBusiness: boolean }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={isBusiness ? "storefront" : "people"}
      title={isBusiness ? "No businesses yet" : "No contacts yet"}
      message={
        isBusiness
          ? "Keep shops and services here, apart from your friends."
          : "Save people to see who’s calling."
      }
      action={{
        label: isBusiness ? "Add a business" : "Add a contact",
        onPress: () => navigation.navigate("ContactEdit", { isBusiness }),
      }}
    />
  );
}

export function ContactsScreen() {
  const navigation = useNavigation();
  const index = useContactIndex();
  const isBusiness = useIsBusiness();
  const placeCall = useDialer();
  const { exportAllContacts } = useContactExport();
  const [query, setQuery] = useState("");
  const [showsBusinesses, setShowsBusinesses] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const entries = index.filter(({ contact }) => isBusiness(contact) === showsBusinesses);
  const favorites = entries.filter(({ contact }) => contact.isFavorite).map(({ contact }) => contact);
  const openContact = (contact: Contact) => navigation.navigate("ContactDetail", { contactId: contact.id });

  const actions = (
    <>
      <IconButton
        icon="person-add-alt"
        label="New contact"
        onPress={() => navigation.navigate("ContactEdit", { isBusiness: showsBusinesses })}
      />
      <IconButton icon="more-vert" label="More contact options" onPress={() => setIsMenuOpen(true)} />
    </>
  );

  return (
    <TabScreen title="Contacts" actions={actions}>
      <AddressBookGate>
        {index.length > 0 && (
          <SearchField label="Search contacts" value={query} onChange={setQuery} className="mb-1.5" />
        )}
        {index.length > 0 && query.trim() !== "" ? (
          <SearchResults
            entries={index}
            query={query}
            onClear={() => setQuery("")}
            onSelect={openContact}
            onCall={placeCall}
          />
        ) : (
          <View className="flex-1">
            <KindSwitch isBusiness={showsBusinesses} onChange={setShowsBusinesses} />
            {entries.length === 0 ? (
              <NoContactsState isBusiness={showsBusinesses} />
            ) : (
              <ContactList
                key={String(showsBusinesses)}
                entries={entries}
                hasSections
                header={<FavoritesRow favorites={favorites} onSelect={openContact} />}
                onSelect={openContact}
                onCall={placeCall}
              />
            )}
          </View>
        )}
      </AddressBookGate>
      {isMenuOpen && (
        <MenuSheet
          title="Manage contacts"
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: "dialpad",
              title: "Speed dial",
              subtitle: "Hold a key to call",
              onPress: () => navigation.navigate("SpeedDial"),
            },
            {
              icon: "file-download",
              title: "Import contacts",
              subtitle: "From a vCard file",
              onPress: () => navigation.navigate("ContactImport"),
            },
            index.length > 0 && {
              icon: "file-upload",
              title: "Export contacts",
              subtitle: "As one vCard file",
              onPress: exportAllContacts,
            },
          ]}
        />
      )}
    </TabScreen>
  );
}
