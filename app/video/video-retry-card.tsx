import { useStore } from "zustand";

import { CallPill } from "@/components/calls/call-pill";
import { FollowUpCard } from "@/components/calls/follow-up-card";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import { describeFailure } from "@/lib/video/status-text";

/** Follows an outgoing video call that was not answered, or that failed. */
export function VideoRetryCard({ call }: { call: Call }) {
  const { calls, video } = useRuntime();
  const startError = useStore(video.store, (state) => state.startError);
  const placeVoiceCall = useDialer();
  const runAction = useAction();
  const placeVideoCall = () => runAction(calls.getTransport("video").placeCall(call.dialString));

  return (
    <FollowUpCard title="Try again?" message={describeFailure(call, startError)}>
      <CallPill icon="videocam" label="Video call" onPress={placeVideoCall} />
      <CallPill icon="call" label="Normal call" onPress={() => placeVoiceCall(call.dialString)} />
      <CallPill icon="close" label="Close" onPress={calls.dismissEndedCall} />
    </FollowUpCard>
  );
}
