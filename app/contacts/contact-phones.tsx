import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useDialer } from "@/hooks/use-dialer";
import type { Contact } from "@/lib/contacts/contact";
import { convertToDialString } from "@/lib/keypad/dial-text";
import { formatNumber, getNumberKey, toE164 } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { usePhoneChoice } from "./use-phone-choice";

/** A contact's numbers, and everything that can be done with one. */
export function ContactPhones({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { homeRegion } = useRuntime().services.config;
  const placeCall = useDialer();
  const { choosePhone, phoneSheet } = usePhoneChoice();
  const { phones } = contact;
  // Video calls and voice messages go to an account, which a short code cannot have.
  const fullPhones = phones.flatMap(({ label, number }) => {
    const fullNumber = toE164(number, homeRegion);
    return fullNumber ? { label, number: fullNumber } : [];
  });

  const openConversation = (number: string) =>
    navigation.navigate("Conversation", { number: getNumberKey(number, homeRegion) });
  const openVideo = (number: string) => navigation.navigate("VideoPreview", { number });
  const openVoiceMessage = (number: string) => navigation.navigate("VoiceMessageCompose", { number });
  const openHistory = (number: string) =>
    navigation.navigate("NumberDetail", { dialString: convertToDialString(number) });

  if (phones.length === 0) {
    return (
      <CardSection>
        <CardRow
          icon="add-call"
          title="Add a number"
          onPress={() => navigation.navigate("ContactEdit", { contactId: contact.id })}
        />
      </CardSection>
    );
  }
  return (
    <>
      <ActionTileRow>
        <ActionTile
          icon="call"
          label="Call"
          onPress={() => choosePhone({ title: "Call", phones, onChoose: placeCall })}
        />
        <ActionTile
          icon="chat"
          label="Message"
          onPress={() => choosePhone({ title: "Message", phones, onChoose: openConversation })}
        />
        {fullPhones.length > 0 && (
          <ActionTile
            icon="videocam"
            label="Video"
            onPress={() => choosePhone({ title: "Video call", phones: fullPhones, onChoose: openVideo })}
          />
        )}
      </ActionTileRow>
      <CardSection title="Phone">
        {phones.map(({ label, number }, index) => (
          <CardRow
            key={index}
            icon="call"
            tone="success"
            title={formatNumber(number, homeRegion)}
            subtitle={label}
            trailing={null}
            onPress={() => placeCall(number)}
          />
        ))}
        {fullPhones.length > 0 && (
          <CardRow
            icon="mic"
            title="Send a voice message"
            onPress={() =>
              choosePhone({ title: "Voice message", phones: fullPhones, onChoose: openVoiceMessage })
            }
          />
        )}
        <CardRow
          icon="history"
          title="Calls and recordings"
          onPress={() => choosePhone({ title: "Calls and recordings", phones, onChoose: openHistory })}
        />
      </CardSection>
      {phoneSheet}
    </>
  );
}
