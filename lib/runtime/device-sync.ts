import { runInBackground } from "./background";
import type { Core } from "./core";

/** Follows what changes outside the app: permissions and contacts. */
export function startDeviceSync({ services, permissions, addressBook, addCleanup }: Core): void {
  const reloadContacts = () => runInBackground(addressBook.reloadContacts());
  addCleanup(
    services.device.subscribeToResume(() => {
      runInBackground(permissions.refreshStatuses());
      if (addressBook.store.getState().status === "failed") reloadContacts();
    }),
    services.contacts.subscribe(reloadContacts),
    permissions.store.subscribe(
      (statuses, previous) => statuses.contacts !== previous.contacts && reloadContacts(),
    ),
  );
}
