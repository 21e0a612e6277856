import type { TelephonyService } from "@/lib/services/telephony";
import type { TelecomModule } from "@/modules/telecom";

/** Android has one ringer, one microphone and one audio route for all calls, so those commands take no call ID. */
export function createAndroidTelephony(telecom: TelecomModule): TelephonyService {
  return {
    getCalls: () => telecom.getCalls(),
    subscribe(listener) {
      const subscription = telecom.addListener("onCallChange", listener);
      return () => subscription.remove();
    },
    placeCall: (dialString) => telecom.placeCall(dialString),
    callVoicemail: () => telecom.callVoicemail(),
    getSims: () => telecom.getSims(),
    selectSim: (callId, simId) => telecom.selectSim(callId, simId),
    answerCall: (callId) => telecom.answerCall(callId),
    declineCall: (callId, replyText) => telecom.declineCall(callId, replyText || null),
    silenceCall: () => telecom.silenceRinger(),
    hangUpCall: (callId) => telecom.hangUpCall(callId),
    holdCall: (callId) => telecom.holdCall(callId),
    resumeCall: (callId) => telecom.resumeCall(callId),
    mergeCall: (callId) => telecom.mergeCall(callId),
    sendDtmf: (callId, digit) => telecom.sendDtmf(callId, digit),
    continuePostDial: (callId, shouldSend) => telecom.continuePostDial(callId, shouldSend),
    setMuted: (_callId, isMuted) => telecom.setMuted(isMuted),
    setAudioRoute: (_callId, route) => telecom.setAudioRoute(route),
  };
}
