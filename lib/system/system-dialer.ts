import { UserFacingError } from "@/lib/api/error-message";
import { createCall, type Call } from "@/lib/calls/call";
import { createEmitter } from "@/lib/services/subscription";
import type { TelephonyService } from "@/lib/services/telephony";

interface SystemDialerOptions {
  /** Resolves to false if the user cancels the system's confirmation. */
  openTelUrl(url: string): Promise<boolean>;
  generateUuid(): string;
}

function createTelUrl(dialString: string): string {
  return `tel:${dialString.replaceAll("#", "%23").replaceAll("*", "%2A")}`;
}

async function refuseCommand(callId: string): Promise<never> {
  throw new Error(
    `The system's phone app controls cellular calls, received a command for callId "${callId}"`,
  );
}

/** Hands calls to the system's phone app. Their progress is unknown, so each is reported once, as ended, for the log. */
export function createSystemDialer({ openTelUrl, generateUuid }: SystemDialerOptions): TelephonyService {
  const reports = createEmitter<Call>();
  return {
    getCalls: async () => [],
    getSims: async () => [],
    subscribe: reports.subscribe,
    async placeCall(dialString) {
      const call = createCall({ id: generateUuid(), transport: "cellular", direction: "out", dialString });
      if (await openTelUrl(createTelUrl(dialString))) {
        reports.emit({ ...call, state: "ended", endedAt: call.startedAt, endReason: "completed" });
      }
    },
    async callVoicemail() {
      throw new UserFacingError("Open the Phone app to listen to your voicemail.");
    },
    answerCall: refuseCommand,
    declineCall: refuseCommand,
    silenceCall: refuseCommand,
    hangUpCall: refuseCommand,
    holdCall: refuseCommand,
    resumeCall: refuseCommand,
    mergeCall: refuseCommand,
    sendDtmf: refuseCommand,
    setMuted: refuseCommand,
    setAudioRoute: refuseCommand,
    selectSim: refuseCommand,
    continuePostDial: refuseCommand,
  };
}
