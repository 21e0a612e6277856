import { useMutation } from "@tanstack/react-query";

import { SwitchRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import { readData } from "@/lib/api/client";
import type { Business } from "@/lib/directory/businesses";
import { useRuntime } from "@/lib/runtime/context";

export function VerificationRow({ business: { id, verified } }: { business: Business }) {
  const { api, directory } = useRuntime();
  const runAction = useAction();
  const { mutateAsync: setVerification, isPending } = useMutation({
    mutationFn: (isVerified: boolean) =>
      readData(
        api.PUT("/businesses/{id}/verification", {
          params: { path: { id } },
          body: { verified: isVerified },
        }),
      ),
    onSuccess: directory.applyUpdate,
  });
  return (
    <SwitchRow
      icon="verified"
      title="Verified"
      subtitle="The number is confirmed as theirs"
      isOn={verified}
      isDisabled={isPending}
      onChange={(isOn) => runAction(setVerification(isOn))}
    />
  );
}
