import { StackActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { Banner } from "@/components/ui/banner";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useConfirm } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { Contact } from "@/lib/contacts/contact";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { AddressBookGate } from "./address-book-gate";
import { ContactAvatar } from "./contact-avatar";
import { ContactInfoSection } from "./contact-info-section";
import { ContactPhones } from "./contact-phones";
import { useContactExport } from "./use-contact-export";
import { useContactRecord, useContacts } from "./use-contacts";

function ContactDetail({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { contacts } = useRuntime();
  const { data: record, isError, refetch } = useContactRecord(contact.id);
  const { shareContact } = useContactExport();
  const runAction = useAction();
  const confirm = useConfirm();
  const subtitle = joinDetails(record?.jobTitle, contact.company !== contact.name && contact.company);

  async function deleteContact() {
    const isConfirmed = await confirm({
      title: "Delete this contact?",
      message: `${contact.name} will be removed from this phone and from the accounts that it syncs with.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    runAction(contacts.deleteContact(contact), { message: "Contact deleted" });
  }

  const actions = (
    <>
      <IconButton
        icon={contact.isFavorite ? "star" : "star-border"}
        color={contact.isFavorite ? "primary" : "foreground"}
        label={contact.isFavorite ? "Remove from favorites" : "Add to favorites"}
        onPress={() => runAction(contacts.setFavorite(contact.id, !contact.isFavorite))}
      />
      <IconButton
        icon="edit"
        label="Edit contact"
        onPress={() => navigation.navigate("ContactEdit", { contactId: contact.id })}
      />
    </>
  );

  return (
    <Screen actions={actions}>
      <ScreenScrollView>
        <View className="items-center gap-1 px-6 pb-5">
          <ContactAvatar contact={{ ...contact, photoUri: record?.photoUri ?? contact.photoUri }} size={96} />
          <Text
            role="heading"
            variant="title"
            className="self-stretch pt-2 text-center"
            maxFontSizeMultiplier={1.5}
          >
            {contact.name}
          </Text>
          {subtitle !== "" && (
            <Text color="muted" className="self-stretch text-center" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        <ContactPhones contact={contact} />
        {isError && (
          <Banner
            icon="error-outline"
            message="Some details didn’t load."
            action={{ label: "Try again", onPress: () => refetch() }}
            className="mt-3"
          />
        )}
        {record && <ContactInfoSection record={record} />}
        <CardSection title="Options">
          <CardRow
            icon="palette"
            title="Call theme"
            onPress={() => navigation.navigate("Themes", { contactId: contact.id })}
          />
          {record && (
            <CardRow
              icon="share"
              title="Share contact"
              trailing={null}
              onPress={() => shareContact(record)}
            />
          )}
          <CardRow
            icon="delete"
            tone="danger"
            title="Delete contact"
            trailing={null}
            onPress={deleteContact}
          />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}

export function ContactDetailScreen({ route }: RouteProps<"ContactDetail">) {
  const navigation = useNavigation();
  const contact = useContacts().find(({ id }) => id === route.params.contactId);
  if (contact) return <ContactDetail contact={contact} />;
  return (
    <Screen>
      <AddressBookGate>
        <EmptyState
          icon="person-off"
          tone="muted"
          title="Contact not found"
          message="It was deleted or merged with another contact."
          action={{
            label: "See all contacts",
            onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Contacts" })),
          }}
        />
      </AddressBookGate>
    </Screen>
  );
}
