import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { useStore } from "zustand";

import { VideoCallScreen } from "@/app/video/video-call-screen";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useCaller } from "@/hooks/use-caller";
import type { Call } from "@/lib/calls/call";
import { listTopLevelCalls } from "@/lib/calls/selectors";
import { useRuntime } from "@/lib/runtime/context";

import { BasicCallScreen } from "./basic-call-screen";
import { EndedScreen } from "./ended-screen";
import { InCallScreen } from "./in-call-screen";
import { IncomingScreen } from "./incoming-screen";

function CallScreen({ call, otherCall }: { call: Call; otherCall: Call | undefined }) {
  const { caller, lookup, reputation } = useCaller(call);
  if (call.state === "ended") return <EndedScreen call={call} caller={caller} />;
  if (call.state === "ringing") {
    return (
      <IncomingScreen
        call={call}
        caller={caller}
        reputation={reputation}
        isLookupPending={lookup.isLoading}
        isCallWaiting={otherCall !== undefined}
      />
    );
  }
  if (call.transport === "video") return <VideoCallScreen call={call} caller={caller} />;
  return <InCallScreen call={call} caller={caller} heldCall={otherCall} />;
}

/** Shows the call in front, and closes the call root when there is none. Back leaves the call running. */
export function CallScreens() {
  const { calls, services } = useRuntime();
  const { callPresenter } = services;
  const state = useStore(calls.store);
  const [call = state.endedCall, otherCall] = listTopLevelCalls(state.calls);
  const hasCall = call !== null;

  useBackHandler(true, () => callPresenter.hideCallScreen());
  useEffect(() => {
    if (!hasCall) callPresenter.hideCallScreen();
  }, [hasCall, callPresenter]);

  if (!call) return <View className="flex-1 bg-ink" />;
  return (
    <ErrorBoundary key={call.id} resetKeys={[call.state]} fallback={<BasicCallScreen call={call} />}>
      <CallScreen call={call} otherCall={otherCall} />
    </ErrorBoundary>
  );
}
