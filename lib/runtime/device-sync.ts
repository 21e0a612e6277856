import { parseTelLink } from "@/lib/keypad/dial-text";

import { runInBackground } from "./background";
import type { Core } from "./core";

/** Missed-call notifications open this link. */
const RECENTS_LINK = "ringwell://recents";

/** Follows what changes outside the app: permissions, contacts and links. */
export function startDeviceSync({
  services,
  permissions,
  addressBook,
  keypad,
  tabRequests,
  addCleanup,
}: Core): void {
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
      if (url === RECENTS_LINK) tabRequests.requestTab("Recents");
    }),
  );
}
