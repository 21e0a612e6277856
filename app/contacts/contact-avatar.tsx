import { Avatar } from "@/components/ui/avatar";
import type { Contact } from "@/lib/contacts/contact";

import { useIsBusiness } from "./use-contacts";

export function ContactAvatar({ contact, size }: { contact: Contact; size?: number }) {
  const isBusiness = useIsBusiness();
  return (
    <Avatar
      name={contact.name}
      photoUri={contact.photoUri}
      shape={isBusiness(contact) ? "square" : "circle"}
      size={size}
    />
  );
}
