import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PermissionState } from "@/components/permission-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useRuntime } from "@/lib/runtime/context";

/** Renders `children` once the contacts have loaded, and otherwise says why they have not. */
export function AddressBookGate({ children }: { children: ReactNode }) {
  const { addressBook } = useRuntime();
  const status = useStore(addressBook.store, (state) => state.status);

  if (status === "loading") return <ListSkeleton />;
  if (status === "permissionNeeded") {
    return (
      <PermissionState
        permission="contacts"
        message="Allow Contacts to see the people saved on this phone."
      />
    );
  }
  if (status === "failed") {
    return (
      <EmptyState
        icon="error-outline"
        tone="warning"
        title="Contacts didn’t load"
        message="The phone couldn’t read its contacts just now."
        action={{ label: "Try again", onPress: addressBook.reloadContacts }}
      />
    );
  }
  return children;
}
