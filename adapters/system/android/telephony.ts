import { UserFacingError } from "@/lib/api/error-message";
import type { TelephonyService } from "@/lib/services/telephony";
import type { TelecomModule } from "@/modules/telecom";

/** Telecom can drop a reply without an error while the phone is locked, so the app then sends it or asks for unlock. */
async function declineWithText(telecom: TelecomModule, callId: string, text: string): Promise<void> {
  if (!(await telecom.isDeviceLocked())) return telecom.declineCall(callId, text);

  const { granted } = await telecom.getPermissions(["android.permission.SEND_SMS"]);
  if (!granted && !(await telecom.requestUnlock())) throw new UserFacingError("Unlock your phone to reply.");
  const call = (await telecom.getCalls()).find(({ id }) => id === callId);
  if (!call) throw new UserFacingError("The call ended before your reply was sent.");
  if (!granted) return telecom.declineCall(callId, text);

  await telecom.declineCall(callId, null);
  await telecom.sendSms(call.dialString, text, call.simId);
}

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
    declineCall: (callId, replyText) =>
      replyText ? declineWithText(telecom, callId, replyText) : telecom.declineCall(callId, null),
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
