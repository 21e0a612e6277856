import { jsSipService } from "@/adapters/operator/jssip-service";
import { FakePeerConnection } from "@/dev/fakes/video/peer-connection";
import { createFakeStream } from "@/dev/fakes/video/stream";

const DOMAIN = "sip.ringwell.test";
const SDP =
  "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 0\r\na=sendrecv\r\n";

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const readHeader = (message, name) => message.match(new RegExp(`^${name}: (.*)`, "m"))[1];

class AudioPeerConnection extends FakePeerConnection {
  iceGatheringState = "complete";
  createOffer = async () => ({ type: "offer", sdp: SDP });
  createAnswer = async () => ({ type: "answer", sdp: SDP });
}

/** Replaces the globals that JsSIP uses, and returns the socket that it will open. */
function installGlobals() {
  const socket = { OPEN: 1, readyState: 1, send: jest.fn(), close: jest.fn() };
  Object.assign(globalThis, {
    WebSocket: jest.fn(() => socket),
    RTCPeerConnection: AudioPeerConnection,
    RTCSessionDescription: jest.fn((description) => description),
  });
  return socket;
}

/** Dials with the real JsSIP. The test is the gateway, and needs Jest's fake timers. */
export async function dialWithJsSip() {
  const socket = installGlobals();
  const userAgent = jsSipService.startUserAgent(
    { websocketUrl: `wss://${DOMAIN}`, domain: DOMAIN, uri: `sip:+14155550142@${DOMAIN}` },
    { onRegistration: jest.fn(), onInvite: jest.fn() },
  );
  socket.onopen();
  const session = userAgent.placeCall("+12025550143", { microphone: createFakeStream("audio") });
  const events = [];
  session.subscribe((event) => events.push(event));
  await advanceTime();

  const listMessages = (prefix) => socket.send.mock.calls.flat().filter((text) => text.startsWith(prefix));
  const [firstInvite] = listMessages("INVITE");
  const gatewayAddress = `${readHeader(firstInvite, "To")};tag=gateway`;

  async function sendMessage(lines) {
    const headers = [`Call-ID: ${readHeader(firstInvite, "Call-ID")}`, `Contact: <sip:gateway@${DOMAIN}>`];
    const content = ["Content-Type: application/sdp", `Content-Length: ${SDP.length}`, "", SDP];
    socket.onmessage({ data: [...lines, ...headers, ...content].join("\r\n") });
    await advanceTime();
  }

  return {
    session,
    events,
    closeSocket: () => socket.onclose({ wasClean: false }),
    /** The media direction of each INVITE so far. */
    listOfferedDirections: () => listMessages("INVITE").map((invite) => invite.match(/^a=(\w+)/m)[1]),
    /** Responds to the latest INVITE. */
    sendResponse(status) {
      const invite = listMessages("INVITE").at(-1);
      const headers = ["Via", "From", "CSeq"].map((name) => `${name}: ${readHeader(invite, name)}`);
      return sendMessage([`SIP/2.0 ${status}`, `To: ${gatewayAddress}`, ...headers]);
    },
    sendRequest: (method) =>
      sendMessage([
        `${method} sip:+14155550142@${DOMAIN} SIP/2.0`,
        `Via: SIP/2.0/WSS ${DOMAIN};branch=z9hG4bK${method}`,
        `From: ${gatewayAddress}`,
        `To: ${readHeader(firstInvite, "From")}`,
        `CSeq: 1 ${method}`,
      ]),
  };
}

export async function connectWithJsSip() {
  const call = await dialWithJsSip();
  await call.sendResponse("200 OK");
  return call;
}
