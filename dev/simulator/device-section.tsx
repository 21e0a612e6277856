import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Fakes } from "@/dev/fakes/fakes";
import { DEV_CODE, DEV_MODERATOR_NUMBER } from "@/dev/logins";
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from "@/lib/services/permissions";

import { ChoiceRow } from "./choice-row";

export function DeviceSection({ fakes: { network } }: { fakes: Fakes }) {
  const { networkType } = useStore(network.store);
  return (
    <CardSection title="Network and sign-in">
      <ChoiceRow
        values={["wifi", "cellular", "none"]}
        selectedValue={networkType}
        onSelect={network.setNetworkType}
      />
      <CardRow
        title={`Any valid number, code ${DEV_CODE}`}
        subtitle={`${DEV_MODERATOR_NUMBER} is a moderator`}
      />
    </CardSection>
  );
}

export function PermissionsSection({ fakes: { permissions, device } }: { fakes: Fakes }) {
  const statuses = useStore(permissions.store);

  function changeStatus(name: PermissionName, status: PermissionStatus) {
    permissions.store.setState({ [name]: status });
    device.simulateResume();
  }

  return (
    <CardSection
      title="Permissions"
      footer="A prompt is always answered with Allow. Choose “blocked” to refuse for good."
    >
      {PERMISSION_NAMES.map((name) => (
        <ChoiceRow
          key={name}
          title={name}
          values={["granted", "denied", "blocked"]}
          selectedValue={statuses[name]}
          onSelect={(status) => changeStatus(name, status)}
        />
      ))}
    </CardSection>
  );
}
