import type { Call } from "@/lib/calls/call";
import type { SipInvite } from "@/lib/services/sip";

type InviteCaller = Pick<Call, "dialString" | "presentation" | "carrierVerification">;

/** Reads the `verstat` parameter of 3GPP TS 24.229. */
function readCarrierVerification(assertedIdentity: string): Call["carrierVerification"] {
  if (/;verstat=TN-Validation-Passed/i.test(assertedIdentity)) return "passed";
  return /;verstat=TN-Validation-Failed/i.test(assertedIdentity) ? "failed" : "none";
}

/** The caller chooses the From header's display name, so only the number is used. */
export function readInviteCaller({ fromUser, assertedIdentity }: Omit<SipInvite, "session">): InviteCaller {
  const [number = ""] = fromUser.split(";");
  if (/^\+?\d{1,20}$/.test(number)) {
    return {
      dialString: number,
      presentation: "allowed",
      carrierVerification: readCarrierVerification(assertedIdentity),
    };
  }
  const presentation = number.toLowerCase() === "anonymous" ? "restricted" : "unknown";
  return { dialString: "", presentation, carrierVerification: "none" };
}
