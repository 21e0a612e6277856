import type { Call } from "@/lib/calls/call";
import type { CallTransport } from "@/lib/services/call-transport";
import type { SystemCallAction } from "@/lib/services/voip-platform";

/** An action can cross a change that the app made, so one that does not fit the call's state is ignored. */
export async function performSystemAction(action: SystemCallAction, call: Call, transport: CallTransport) {
  const { id, state } = call;
  switch (action.type) {
    case "answer":
      if (state === "ringing") await transport.answerCall(id);
      break;
    case "end":
      await (state === "ringing" ? transport.declineCall(id) : transport.hangUpCall(id));
      break;
    case "hold":
      if (state === "active" || state === "reconnecting") await transport.holdCall(id);
      // A call that has not connected cannot be held, and must not connect behind the call that takes its audio.
      if (state === "dialing") await transport.hangUpCall(id);
      break;
    case "unhold":
      if (state === "held") await transport.resumeCall(id);
      break;
    case "mute":
    case "unmute":
      await transport.setMuted(id, action.type === "mute");
      break;
    case "dtmf":
      if (call.capabilities.canSendDtmf)
        for (const digit of action.digits) await transport.sendDtmf(id, digit);
  }
}
