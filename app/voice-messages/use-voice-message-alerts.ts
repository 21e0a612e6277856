import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useToast } from "@/components/ui/toast";
import { useRuntime } from "@/lib/runtime/context";
import { INBOX_LINK } from "@/lib/voice-messages/voice-messages";

/** Announces each new message, and opens the inbox when its toast or its notification is tapped. */
export function useVoiceMessageAlerts(): void {
  const { services, recordings } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    const openInbox = () => navigation.navigate("VoiceMessages");
    const subscriptions = [
      services.device.subscribeToLinks((url) => url === INBOX_LINK && openInbox()),
      recordings.voiceMessages.onAlert((senderTitle) =>
        showToast({
          message: `New voice message from ${senderTitle}`,
          action: { label: "Listen", onPress: openInbox },
        }),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, recordings, navigation, showToast]);
}
