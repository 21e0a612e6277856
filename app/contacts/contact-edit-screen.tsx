import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { RouteParams, RouteProps } from "@/app/navigation/area";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { createFormValues } from "@/lib/contacts/contact-form";
import { createContactRecord, type StoredContactRecord } from "@/lib/contacts/contact-record";
import { useRuntime } from "@/lib/runtime/context";

import { ContactForm } from "./contact-form";
import { useContactRecord, useContacts, useIsBusiness } from "./use-contacts";

function NewContactForm({ number, name = "", isBusiness = false }: RouteParams["ContactEdit"]) {
  const navigation = useNavigation();
  const { contacts, services } = useRuntime();
  const record = createContactRecord(isBusiness ? { company: name } : { givenName: name });

  /** A contact that was saved from a number returns to that number. */
  function handleSaved(contactId: string) {
    if (number) navigation.goBack();
    else navigation.dispatch(StackActions.replace("ContactDetail", { contactId }));
  }

  return (
    <ContactForm
      title="New contact"
      stored={record}
      initialValues={createFormValues(record, { isBusiness, number }, services.config.homeRegion)}
      saveContact={contacts.createContact}
      onSaved={handleSaved}
    />
  );
}

function StoredContactForm({ record, number }: { record: StoredContactRecord; number?: string }) {
  const navigation = useNavigation();
  const { contacts, services } = useRuntime();
  const contact = useContacts().find(({ id }) => id === record.id);
  const isBusinessContact = useIsBusiness();
  const isBusiness = contact !== undefined && isBusinessContact(contact);
  // Changes are measured against what the form first showed, so a field that syncs in the meantime is kept.
  const [stored] = useState(record);

  return (
    <ContactForm
      title="Edit contact"
      stored={stored}
      initialValues={createFormValues(stored, { isBusiness, number }, services.config.homeRegion)}
      saveContact={(values) => contacts.updateContact(stored, values).then(() => stored.id)}
      onSaved={() => navigation.goBack()}
    />
  );
}

function StoredContactLoader({ contactId, number }: { contactId: string; number?: string }) {
  const { data, error, refetch } = useContactRecord(contactId);
  if (data) return <StoredContactForm record={data} number={number} />;
  return (
    <Screen title="Edit contact">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton />}
    </Screen>
  );
}

export function ContactEditScreen({ route: { params } }: RouteProps<"ContactEdit">) {
  return params.contactId ? (
    <StoredContactLoader contactId={params.contactId} number={params.number} />
  ) : (
    <NewContactForm {...params} />
  );
}
