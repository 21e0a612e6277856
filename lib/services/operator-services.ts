import type { BackgroundConnectionService } from "./background-connection";
import type { CallAudioCapture } from "./call-audio-capture";
import type { NetworkIdentityService } from "./network-identity";
import type { SipService } from "./sip";
import type { VoipPlatform } from "./voip-platform";

export interface OperatorServices {
  sip: SipService;
  voipPlatform: VoipPlatform;
  networkIdentity: NetworkIdentityService;
  /** Null on iOS, which suspends a closed app. */
  backgroundConnection: BackgroundConnectionService | null;
  /** Records the WebRTC audio of one transport's calls. */
  createWebRtcCapture(getPeerConnection: (callId: string) => RTCPeerConnection | undefined): CallAudioCapture;
}
