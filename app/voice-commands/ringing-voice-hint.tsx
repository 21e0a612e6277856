import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import { useAction } from "@/hooks/use-action";
import { isHiddenParty, type Call } from "@/lib/calls/call";
import { declineWithReply } from "@/lib/messages/send-message";
import { useRuntime } from "@/lib/runtime/context";
import { findSpokenReplies } from "@/lib/voice-commands/matching";
import { parseCommand } from "@/lib/voice-commands/phrase";

import { useListening, type ListeningStatus } from "./use-listening";

const STATUS_TEXTS: Record<Exclude<ListeningStatus, "listening">, string> = {
  starting: "",
  silent: "",
  failed: "Voice commands can’t listen right now",
  permissionNeeded: "Voice commands need the microphone permission",
  unavailable: "Voice commands aren’t available on this phone",
};

function ListeningHint({ call }: { call: Call }) {
  const runtime = useRuntime();
  const { textColor } = useCallStyle();
  const runAction = useAction();
  const savedReplies = useStore(runtime.contacts.quickReplies.store, (state) => state.replies);
  const [notice, setNotice] = useState<string | null>(null);
  const isHidden = isHiddenParty(call);
  const phrases = ["answer", ...(isHidden ? [] : savedReplies.map(({ text }) => `decline with ${text}`))];
  const hint = `Say “${phrases.slice(0, 2).join("” or “")}”`;

  function declineWithSpokenReply(spokenReply: string) {
    if (isHidden) return setNotice("A hidden number can’t get a message");
    const replies = findSpokenReplies(savedReplies, spokenReply);
    const [reply, otherReply] = replies;
    if (!reply) return setNotice(`That isn’t one of your quick replies\n${hint}`);
    if (otherReply)
      return setNotice(`Which one? Say “decline with ${reply.text}” or “decline with ${otherReply.text}”`);
    runAction(declineWithReply(runtime, call, reply.text));
  }

  function handleUtterance(utterance: string) {
    const command = parseCommand(utterance);
    if (command?.type === "answer") runAction(runtime.calls.getTransport(call.transport).answerCall(call.id));
    else if (command?.type === "decline") declineWithSpokenReply(command.reply);
    else setNotice(`Didn’t catch that\n${hint}`);
  }

  const { status } = useListening({
    expectedPhrases: phrases,
    maxSilenceCount: Infinity,
    onUtterance: handleUtterance,
  });
  const text = status === "listening" ? (notice ?? hint) : STATUS_TEXTS[status];

  return (
    <View className="max-w-full flex-row items-center gap-1.5" aria-live="polite">
      {text !== "" && (
        <>
          <Icon name={status === "listening" ? "mic" : "mic-off"} size={16} customColor={textColor} />
          <CallText variant="detail" numberOfLines={3} className="shrink">
            {text}
          </CallText>
        </>
      )}
    </View>
  );
}

/** Listens while `call` rings, unless another call is in progress: its conversation could be taken for a command. */
export function RingingVoiceHint({ call }: { call: Call }) {
  const isOnlyCall = useStore(useRuntime().calls.store, (state) => state.calls.length === 1);
  return isOnlyCall && call.state === "ringing" ? <ListeningHint key={call.id} call={call} /> : null;
}
