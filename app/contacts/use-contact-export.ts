import { useToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import type { StoredContactRecord } from "@/lib/contacts/contact-record";
import { exportCards, VCARD_MIME_TYPE } from "@/lib/contacts/vcard/transfer";
import { useRuntime } from "@/lib/runtime/context";

import { useContacts, useIsBusiness } from "./use-contacts";

/** Hands contacts to the system's share sheet as a vCard file. */
export function useContactExport() {
  const { services } = useRuntime();
  const contacts = useContacts();
  const isBusiness = useIsBusiness();
  const runAction = useAction();
  const showToast = useToast();

  async function shareRecords(name: string, records: StoredContactRecord[]): Promise<void> {
    const businessIds = new Set(contacts.filter(isBusiness).map(({ id }) => id));
    const cards = records.map((record) => ({ record, isBusiness: businessIds.has(record.id) }));
    const text = await exportCards(services.contacts, cards);
    await services.files.shareText({ name, mimeType: VCARD_MIME_TYPE, text });
  }

  return {
    exportAllContacts() {
      showToast({ message: "Preparing your contacts…" });
      runAction(services.contacts.getAllRecords().then((records) => shareRecords("contacts.vcf", records)));
    },
    /** A note is private, so a card for somebody else leaves it out. */
    shareContact: (record: StoredContactRecord) =>
      runAction(shareRecords("contact.vcf", [{ ...record, note: "", isFavorite: false }])),
  };
}
