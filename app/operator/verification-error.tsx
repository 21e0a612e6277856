import { Banner } from "@/components/ui/banner";
import { getOperatorErrorMessage, MOBILE_DATA_MESSAGE } from "@/lib/operator/operator-api";

export function VerificationError({ error }: { error: unknown }) {
  const message = getOperatorErrorMessage(error);
  const icon = message === MOBILE_DATA_MESSAGE ? "signal-cellular-off" : "error-outline";
  return <Banner icon={icon} tone="danger" message={message} className="mx-0" />;
}
