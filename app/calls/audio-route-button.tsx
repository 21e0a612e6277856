import { useState } from "react";

import { CallButton } from "@/components/calls/call-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import type { IconName } from "@/constants/icons";
import { useAction } from "@/hooks/use-action";
import type { AudioRoute, Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

const ROUTE_DETAILS: Record<AudioRoute, { label: string; icon: IconName }> = {
  earpiece: { label: "Phone", icon: "phone-in-talk" },
  speaker: { label: "Speaker", icon: "volume-up" },
  bluetooth: { label: "Bluetooth", icon: "bluetooth-audio" },
  headset: { label: "Headset", icon: "headset" },
};

/** A speaker toggle, or a list when there are more than two routes. It shows the route that the system reports. */
export function AudioRouteButton({ call, ...layout }: { call: Call; size?: number; hidesLabel?: boolean }) {
  const transport = useRuntime().calls.getTransport(call.transport);
  const runAction = useAction();
  const [isListOpen, setIsListOpen] = useState(false);
  const { audioRoute, availableAudioRoutes } = call;
  const selectRoute = (route: AudioRoute) => runAction(transport.setAudioRoute(call.id, route));

  if (availableAudioRoutes.length <= 2) {
    const isSpeaker = audioRoute === "speaker";
    const otherRoute = availableAudioRoutes.find((route) => route !== "speaker") ?? "speaker";
    return (
      <CallButton
        {...layout}
        {...ROUTE_DETAILS.speaker}
        isOn={isSpeaker}
        onPress={() => selectRoute(isSpeaker ? otherRoute : "speaker")}
      />
    );
  }
  return (
    <>
      <CallButton {...layout} {...ROUTE_DETAILS[audioRoute]} onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <MenuSheet
          title="Play audio through"
          onClose={() => setIsListOpen(false)}
          items={availableAudioRoutes.map((route) => ({
            title: ROUTE_DETAILS[route].label,
            icon: ROUTE_DETAILS[route].icon,
            isSelected: route === audioRoute,
            onPress: () => selectRoute(route),
          }))}
        />
      )}
    </>
  );
}
