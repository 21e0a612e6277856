import { StackActions, useNavigation } from "@react-navigation/native";

import type { RouteProps } from "@/app/navigation/area";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";

import { ContactPicker } from "./contact-picker";
import { useContactIndex } from "./use-contacts";

export function AddToContactScreen({ route }: RouteProps<"AddToContact">) {
  const navigation = useNavigation();
  const index = useContactIndex();

  function openForm(contactId?: string) {
    navigation.dispatch(StackActions.replace("ContactEdit", { contactId, number: route.params.number }));
  }

  return (
    <Screen
      title="Add to a contact"
      actions={<IconButton icon="person-add-alt" label="New contact" onPress={() => openForm()} />}
    >
      <ContactPicker entries={index} onSelect={({ id }) => openForm(id)} onCreate={() => openForm()} />
    </Screen>
  );
}
