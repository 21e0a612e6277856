import { readData, type ApiClient } from "@/lib/api/client";
import type { EventSocket } from "@/lib/events/event-socket";
import { runInBackground } from "@/lib/runtime/background";

import type { VideoEndReason } from "./end-reason";
import type { Signal } from "./negotiator";

/** The requests and socket messages of video calls. Every `id` is the server's, not the call log's. */
export function createSignalling(api: ApiClient, events: EventSocket) {
  const unconfirmedEnds = new Map<string, VideoEndReason>();

  function endCall(id: string, reason: VideoEndReason): void {
    unconfirmedEnds.set(id, reason);
    const request = api.POST("/video-calls/{id}/end", { params: { path: { id } }, body: { reason } });
    runInBackground(request.then(() => unconfirmedEnds.delete(id)));
  }

  return {
    startCall: (id: string, number: string) => readData(api.POST("/video-calls", { body: { id, number } })),
    answerCall: (id: string) => readData(api.POST("/video-calls/{id}/answer", { params: { path: { id } } })),
    loadConfiguration: (id: string) =>
      readData(api.GET("/video-calls/{id}/ice-configuration", { params: { path: { id } } })),
    listCalls: async () => (await readData(api.GET("/video-calls"))).items,
    confirmRinging: (callId: string) => events.sendMessage({ type: "video.ringing", data: { callId } }),
    sendSignal: (callId: string, signal: Signal) =>
      events.sendMessage({ type: "video.signal", data: { callId, signal } }),
    endCall,
    /** Repeats the hang-ups that were made offline. */
    resendEnds: () => unconfirmedEnds.forEach((reason, id) => endCall(id, reason)),
  };
}

export type Signalling = ReturnType<typeof createSignalling>;
