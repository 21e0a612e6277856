import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/icon-button";
import { useToast } from "@/components/ui/toast";
import { toE164 } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

export function VideoCallButton({ dialString }: { dialString: string }) {
  const { homeRegion } = useRuntime().services.config;
  const navigation = useNavigation();
  const showToast = useToast();

  function openPreview() {
    const number = toE164(dialString, homeRegion);
    if (number) navigation.navigate("VideoPreview", { number });
    else showToast({ message: "Enter a full phone number to start a video call." });
  }

  return (
    <IconButton
      icon="videocam"
      label="Video call"
      color="primary"
      onPress={openPreview}
      className="h-[52px] w-[52px] bg-primary-tint"
    />
  );
}
