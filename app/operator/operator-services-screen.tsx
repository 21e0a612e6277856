import { SignedOutState } from "@/components/signed-out-state";
import { Screen } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-user";

import { SubscriberScreen } from "./subscriber-screen";
import { useSubscriberStatus } from "./use-subscriber-status";
import { VerificationIntroScreen } from "./verification-intro-screen";

export function OperatorServicesScreen() {
  const user = useUser();
  const status = useSubscriberStatus();

  if (!user) {
    return (
      <Screen title="Operator services">
        <SignedOutState
          icon="sim-card"
          message="Operator services belong to your number. Sign in with it first."
        />
      </Screen>
    );
  }
  if (status.kind === "verified") return <SubscriberScreen status={status} />;
  return <VerificationIntroScreen isExpired={status.kind === "expired"} />;
}
