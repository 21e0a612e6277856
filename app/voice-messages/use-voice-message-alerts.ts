import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/ui/toast";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useRuntime } from "@/lib/runtime/context";
import type { VoiceMessage } from "@/lib/voice-messages/voice-messages";

export function useVoiceMessageAlerts(): void {
  const { voiceMessages } = useRuntime().recordings;
  const navigation = useNavigation();
  const identifyParty = useIdentifyCaller();
  const showToast = useToast();

  const showAlert = useEffectEvent(({ senderNumber }: VoiceMessage) => {
    const { title } = identifyParty({ dialString: senderNumber, presentation: "allowed" });
    showToast({
      message: `New voice message from ${title}`,
      action: { label: "Listen", onPress: () => navigation.navigate("VoiceMessages") },
    });
  });
  useEffect(() => voiceMessages.onAlert((message) => showAlert(message)), [voiceMessages]);
}
