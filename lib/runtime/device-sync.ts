import { parseTelLink } from "@/lib/keypad/dial-text";

import { runInBackground } from "./background";
import type { Core } from "./core";

/** Follows what changes outside the app: permissions, contacts and `tel:` links. */
export function startDeviceSync({ services, permissions, addressBook, keypad, addCleanup }: Core): void {
  const reloadContacts = () => runInBackground(addressBook.reloadContacts());
  addCleanup(
    services.device.subscribeToResume(() => runInBackground(permissions.refreshStatuses())),
    services.contacts.subscribe(reloadContacts),
    permissions.store.subscribe(
      (statuses, previous) => statuses.contacts !== previous.contacts && reloadContacts(),
    ),
    services.device.subscribeToLinks((url) => {
      const dialString = parseTelLink(url);
      if (dialString !== null) keypad.openKeypad(dialString);
    }),
  );
}
