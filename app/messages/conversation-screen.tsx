import type { StaticScreenProps } from "@react-navigation/native";

import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";

import { Conversation } from "./conversation";

export function ConversationScreen({ route }: StaticScreenProps<{ number: string }>) {
  const { number } = route.params;
  const identifyParty = useIdentifyCaller();
  const placeCall = useDialer();
  const { title } = identifyParty({ dialString: number, presentation: "allowed" });
  return (
    <Screen title={title} actions={<IconButton icon="call" color="primary" label={`Call ${title}`} onPress={() => placeCall(number)} />}>
      <Conversation number={number} />
    </Screen>
  );
}
