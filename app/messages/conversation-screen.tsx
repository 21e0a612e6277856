import type { RouteProps } from "@/app/navigation/area";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";

import { Conversation } from "./conversation";

export function ConversationScreen({ route }: RouteProps<"Conversation">) {
  const { number } = route.params;
  const identifyParty = useIdentifyCaller();
  const placeCall = useDialer();
  const { title } = identifyParty({ dialString: number, presentation: "allowed" });
  return (
    <Screen
      title={title}
      actions={
        <IconButton icon="call" color="primary" label={`Call ${title}`} onPress={() => placeCall(number)} />
      }
    >
      <Conversation number={number} />
    </Screen>
  );
}
