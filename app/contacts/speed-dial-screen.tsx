import { useNavigation } from "@react-navigation/native";
import { Text as NativeText, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { SPEED_DIAL_KEYS } from "@/lib/contacts/speed-dial";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";
import { joinDetails } from "@/lib/text/format";

function SpeedDialRow({ digit }: { digit: string }) {
  const navigation = useNavigation();
  const { contacts, addressBook, services } = useRuntime();
  const { speedDial } = contacts;
  const number = useStore(speedDial.store, (state) => state.numbersByKey[digit]);
  const findContact = useStore(addressBook.store, (state) => state.findContact);
  const runAction = useAction();
  const match = number ? findContact(number) : undefined;
  const formattedNumber = number && formatNumber(number, services.config.homeRegion);
  const name = match?.contact.name ?? formattedNumber;

  function clearKey(clearedNumber: string) {
    runAction(speedDial.clearKey(digit), {
      message: `Speed dial ${digit} removed`,
      action: { label: "Undo", onPress: () => runAction(speedDial.assignKey(digit, clearedNumber)) },
    });
  }

  return (
    <ListRow
      leading={
        <View
          className={cn(
            "h-11 w-11 items-center justify-center rounded-full",
            number ? "bg-primary" : "border border-border bg-surface",
          )}
        >
          <Text
            variant="title"
            color={number ? "on-fill" : "foreground"}
            allowFontScaling={false}
            className="font-normal"
          >
            {digit}
          </Text>
        </View>
      }
      title={name ?? <NativeText className="text-primary">Choose a contact</NativeText>}
      subtitle={match && joinDetails(match.phone.label, formattedNumber)}
      accessibilityLabel={`Key ${digit}: ${name ?? "choose a contact"}`}
      onPress={() => navigation.navigate("SpeedDialPicker", { digit })}
      action={
        number ? (
          <IconButton
            icon="close"
            color="muted"
            label={`Remove speed dial ${digit}`}
            onPress={() => clearKey(number)}
          />
        ) : undefined
      }
    />
  );
}

export function SpeedDialScreen() {
  return (
    <Screen title="Speed dial">
      <ScreenScrollView>
        <Text color="muted" className="px-5 pb-2">
          Hold a key on the Keypad to call its contact.
        </Text>
        {SPEED_DIAL_KEYS.map((digit) => (
          <SpeedDialRow key={digit} digit={digit} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
