import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import type { Core } from "@/lib/runtime/core";

export type SendResult = "sent" | "composed" | "cancelled";

/** The caller's full number or short code. Null for a hidden number or a service code such as `*123#`. */
export function getSmsAddress({ number, dialString }: Caller): string | null {
  return number ?? (/^\d+$/.test(dialString) ? dialString : null);
}

function canSendSms({ services, permissions }: Core): boolean {
  return services.capabilities.sendsSms && permissions.isGranted("sms");
}

async function composeMessage({ services }: Core, number: string, text: string): Promise<SendResult> {
  if (!(await services.callPresenter.requestUnlock())) return "cancelled";
  await services.sms.openComposer(number, text);
  return "composed";
}

/** Sends `text` if the app may, and otherwise hands it to the system composer, which needs an unlocked phone. */
export async function sendOrComposeMessage(core: Core, number: string, text: string): Promise<SendResult> {
  if (!canSendSms(core)) return composeMessage(core, number, text);
  await core.services.sms.sendMessage(number, text);
  return "sent";
}

/** Declines `call` with a message. Where the system sends it, no SMS permission is needed. */
export async function declineWithReply(core: Core, call: Call, text: string): Promise<void> {
  const transport = core.calls.getTransport(call.transport);
  if (call.capabilities.canDeclineWithText) return transport.declineCall(call.id, text);
  // Declining closes the call screen, which alone can ask for the unlock that the composer needs.
  if (!canSendSms(core) && !(await core.services.callPresenter.requestUnlock())) return;
  await transport.declineCall(call.id);
  await sendOrComposeMessage(core, call.dialString, text);
}

/** Asks for the unlock first, since declining closes the call screen and its unlock prompt with it. */
export async function declineAndCompose(core: Core, call: Call): Promise<void> {
  if (!(await core.services.callPresenter.requestUnlock())) return;
  await core.calls.getTransport(call.transport).declineCall(call.id);
  await core.services.sms.openComposer(call.dialString, "");
}
