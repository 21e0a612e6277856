import { Pressable } from "react-native";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { listTopLevelCalls } from "@/lib/calls/selectors";
import { useRuntime } from "@/lib/runtime/context";

import { getCallTitle } from "./call-heading";
import { CallStatus } from "./call-status";

/** Shown above every screen of the main root while a call is in progress. */
export function ReturnToCallBar() {
  const { calls, services } = useRuntime();
  const [call] = listTopLevelCalls(useStore(calls.store, (state) => state.calls));
  const identifyParty = useIdentifyCaller();
  if (!call) return null;

  const title = getCallTitle(
    call,
    identifyParty(call, call.screening?.reputation, call.screening?.contactName),
  );
  return (
    <Pressable
      role="button"
      aria-label="Return to call"
      onPress={() => services.callPresenter.showCallScreen()}
      className="min-h-12 flex-row items-center gap-2 bg-success px-5 active:opacity-80"
    >
      <Icon name="phone-in-talk" size={20} color="on-fill" />
      <Text color="on-fill" className="flex-1 font-semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="on-fill" hasTabularDigits maxFontSizeMultiplier={1.3}>
        <CallStatus call={call} />
      </Text>
      <Icon name="chevron-right" size={20} color="on-fill" />
    </Pressable>
  );
}
