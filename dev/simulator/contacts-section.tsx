import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/card-row";
import { TextField } from "@/components/ui/text-field";
import type { Fakes } from "@/dev/fakes/fakes";

import { ChoiceRow } from "./choice-row";

const SAMPLE_PHRASES = ["answer", "decline with I'm driving", "call Maya", "call Daniel"];

export function ContactsSection({ fakes: { speech } }: { fakes: Fakes }) {
  const { isAvailable, isListening } = useStore(speech.store);
  const [phrase, setPhrase] = useState("");
  return (
    <CardSection
      title="Voice commands"
      footer="A phrase is heard while a call rings or the Keypad’s microphone is open."
    >
      <ChoiceRow
        title={isListening ? "Listening" : "Not listening"}
        values={SAMPLE_PHRASES}
        onSelect={speech.simulatePhrase}
      />
      <View className="p-3">
        <TextField
          label="Another phrase (Enter says it)"
          value={phrase}
          onChangeText={setPhrase}
          onSubmitEditing={() => speech.simulatePhrase(phrase)}
        />
      </View>
      <SwitchRow title="On-device recognizer" isOn={isAvailable} onChange={speech.setAvailable} />
    </CardSection>
  );
}
