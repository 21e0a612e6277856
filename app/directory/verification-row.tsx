import { useMutation } from "@tanstack/react-query";

import { SwitchRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import type { Business } from "@/lib/directory/businesses";
import { sendVerification } from "@/lib/moderation/verification";
import { useRuntime } from "@/lib/runtime/context";

export function VerificationRow({ business: { id, verified } }: { business: Business }) {
  const { api, directory } = useRuntime();
  const runAction = useAction();
  const { mutateAsync: setVerification, isPending } = useMutation({
    mutationFn: (isVerified: boolean) => sendVerification(api, id, isVerified),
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
