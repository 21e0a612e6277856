import { useNavigation } from "@react-navigation/native";

import type { RouteProps } from "@/app/navigation/area";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";
import type { Contact } from "@/lib/contacts/contact";
import { useRuntime } from "@/lib/runtime/context";

import { ContactPicker } from "./contact-picker";
import { useContactIndex } from "./use-contacts";
import { usePhoneChoice } from "./use-phone-choice";

export function SpeedDialPickerScreen({ route }: RouteProps<"SpeedDialPicker">) {
  const { digit } = route.params;
  const navigation = useNavigation();
  const { speedDial } = useRuntime().contacts;
  const entries = useContactIndex().filter(({ contact }) => contact.phones.length > 0);
  const { choosePhone, phoneSheet } = usePhoneChoice();
  const runAction = useAction();

  function assignContact({ name, phones }: Contact) {
    choosePhone({
      title: name,
      phones,
      onChoose: (number) =>
        runAction(speedDial.assignKey(digit, number).then(navigation.goBack), {
          message: `Hold ${digit} to call ${name}`,
        }),
    });
  }

  return (
    <Screen title={`Speed dial ${digit}`}>
      <ContactPicker
        entries={entries}
        onSelect={assignContact}
        onCreate={() => navigation.navigate("ContactEdit", {})}
      />
      {phoneSheet}
    </Screen>
  );
}
