import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { usePermission } from "@/hooks/use-permission";
import type { ContactMatch } from "@/lib/contacts/contact";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount, joinDetails } from "@/lib/text/format";
import { findSpokenChoices, findSpokenContacts } from "@/lib/voice-commands/matching";
import { normalizePhrase, parseCommand } from "@/lib/voice-commands/phrase";

import { MicrophoneIndicator } from "./microphone-indicator";
import { useListening, type ListeningStatus } from "./use-listening";

const MAX_SILENCE_COUNT = 2;
const MAX_SHOWN_CHOICE_COUNT = 20;
/** iOS asks for at most 100 contextual phrases. */
const MAX_EXPECTED_PHRASE_COUNT = 100;

const STATUS_TEXTS: Record<ListeningStatus, [title: string, message: string]> = {
  starting: ["One moment", "Getting the microphone ready."],
  listening: ["Listening…", "Say “call” and a contact’s name."],
  silent: ["Didn’t hear anything", "Move closer to the microphone and try again."],
  failed: ["Couldn’t listen", "Another app may be using the microphone."],
  permissionNeeded: [
    "Permission needed",
    "Allow the microphone to call by voice. What you say stays on this phone.",
  ],
  unavailable: [
    "Not available on this phone",
    "Voice commands need on-device speech recognition in English. Ringwell never sends your voice to a server.",
  ],
};

interface VoiceDialSheetProps {
  onCall(number: string): void;
  onClose(): void;
}

export function VoiceDialSheet({ onCall, onClose }: VoiceDialSheetProps) {
  const { addressBook, services } = useRuntime();
  const contacts = useStore(addressBook.store, (state) => state.contacts);
  const microphone = usePermission("microphone");
  const [choices, setChoices] = useState<ContactMatch[]>([]);
  const [notice, setNotice] = useState<[title: string, message: string] | null>(null);

  function findMatches(utterance: string): ContactMatch[] | null {
    const command = parseCommand(utterance);
    if (command?.type === "call") return findSpokenContacts(contacts, command.name);
    // A name alone answers "Which one?".
    const matches = findSpokenChoices(choices, normalizePhrase(utterance));
    return matches.length > 0 ? matches : null;
  }

  function handleUtterance(utterance: string) {
    const matches = findMatches(utterance);
    if (!matches) return setNotice(["That isn’t a command", `Heard “${utterance}”. Say “call” and a name.`]);
    const [firstMatch, secondMatch] = matches;
    if (firstMatch && !secondMatch) return onCall(firstMatch.phone.number);
    setChoices(matches);
    setNotice(
      firstMatch ? null : ["No contact by that name", `Heard “${utterance}”. Try the name as it’s saved.`],
    );
  }

  const { status, restartListening } = useListening({
    expectedPhrases: [...contacts.filter(({ isFavorite }) => isFavorite), ...contacts]
      .slice(0, MAX_EXPECTED_PHRASE_COUNT)
      .map(({ name }) => name),
    maxSilenceCount: MAX_SILENCE_COUNT,
    onUtterance: handleUtterance,
  });

  if (choices.length > 0) {
    const hint = status === "listening" ? "Tap one, or say the full name." : "Tap one to call.";
    return (
      <Sheet title="Which one?" subtitle={notice ? `That didn’t match. ${hint}` : hint} onClose={onClose}>
        {choices.slice(0, MAX_SHOWN_CHOICE_COUNT).map(({ contact, phone }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={contact.name} photoUri={contact.photoUri} />}
            title={contact.name}
            subtitle={joinDetails(phone.label, formatNumber(phone.number, services.config.homeRegion))}
            onPress={() => onCall(phone.number)}
            className="-mx-1 bg-surface"
          />
        ))}
        {choices.length > MAX_SHOWN_CHOICE_COUNT && (
          <Text color="muted" className="px-4 py-3">
            And {formatCount(choices.length - MAX_SHOWN_CHOICE_COUNT, "other")}. Use the full name to find
            one.
          </Text>
        )}
      </Sheet>
    );
  }

  const [title, message] = (status === "listening" && notice) || STATUS_TEXTS[status];
  const footer =
    (status === "permissionNeeded" && (
      <Button
        label={microphone.status === "blocked" ? "Open system settings" : "Allow microphone"}
        onPress={microphone.requestPermission}
      />
    )) ||
    ((status === "silent" || status === "failed") && <Button label="Try again" onPress={restartListening} />);

  return (
    <Sheet title="Call by voice" footer={footer} onClose={onClose}>
      <View className="items-center gap-1 px-6 pb-4" aria-live="polite">
        <MicrophoneIndicator isListening={status === "listening"} />
        <Text variant="label" className="pt-2 text-center font-semibold">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
    </Sheet>
  );
}
