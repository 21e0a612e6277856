import type { Call } from "@/lib/calls/call";
import type { Core } from "@/lib/runtime/core";

/** Sends `text` if the app may, and otherwise hands it to the system composer, which needs an unlocked phone. */
export async function sendOrComposeMessage(
  { services, permissions }: Pick<Core, "services" | "permissions">,
  number: string,
  text: string,
): Promise<"sent" | "composed" | "cancelled"> {
  if (services.capabilities.sendsSms && permissions.isGranted("sms")) {
    await services.sms.sendMessage(number, text);
    return "sent";
  }
  if (!(await services.callPresenter.requestUnlock())) return "cancelled";
  await services.sms.openComposer(number, text);
  return "composed";
}

/** Declines `call` with a message. Where the system sends it, no SMS permission is needed. */
export async function declineWithReply(
  core: Pick<Core, "services" | "permissions" | "calls">,
  call: Call,
  text: string,
): Promise<void> {
  const transport = core.calls.getTransport(call.transport);
  if (call.capabilities.canDeclineWithText) return transport.declineCall(call.id, text);
  await transport.declineCall(call.id);
  await sendOrComposeMessage(core, call.dialString, text);
}
