import { View } from "react-native";

import { CallButton } from "@/components/calls/call-button";
import { CallStyleContext, useCallStyle, type CallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import type { Contact } from "@/lib/contacts/contact";

const EMBLEM_SIZE = 104;

function AnonymousEmblem() {
  const { textColor, glass } = useCallStyle();
  return (
    <View
      className="items-center justify-center rounded-full border"
      style={{ ...glass, width: EMBLEM_SIZE, height: EMBLEM_SIZE }}
    >
      <Icon name="person" size={EMBLEM_SIZE / 2} customColor={textColor} />
    </View>
  );
}

function ignorePress(): void {}

/** A picture of a ringing call in `callStyle`, which fills its parent and takes no input. */
export function SampleCall({ callStyle, contact }: { callStyle: CallStyle; contact?: Contact }) {
  return (
    <CallStyleContext value={callStyle}>
      <View aria-hidden className="pointer-events-none flex-1 items-center px-6">
        <CallText variant="detail" className="pb-5">
          Incoming call
        </CallText>
        {contact?.photoUri ? <Avatar photoUri={contact.photoUri} size={EMBLEM_SIZE} /> : <AnonymousEmblem />}
        <CallText variant="headline" className="pt-5 text-center" numberOfLines={2}>
          {contact?.name ?? "Caller’s name"}
        </CallText>
        <CallText variant="label" className="font-normal">
          Mobile
        </CallText>
        <View className="mt-auto w-full flex-row justify-around">
          <CallButton icon="call-end" label="Decline" fill="end" size={72} onPress={ignorePress} />
          <CallButton icon="call" label="Answer" fill="answer" size={72} onPress={ignorePress} />
        </View>
      </View>
    </CallStyleContext>
  );
}
