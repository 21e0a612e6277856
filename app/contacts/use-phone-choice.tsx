import { useState } from "react";

import { MenuSheet } from "@/components/ui/menu-sheet";
import type { ContactPhone } from "@/lib/contacts/contact";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

interface PhoneChoice {
  title: string;
  phones: ContactPhone[];
  onChoose(number: string): void;
}

/** `choosePhone` takes a single number at once, and asks which of several. Render `phoneSheet`. */
export function usePhoneChoice() {
  const { homeRegion } = useRuntime().services.config;
  const [choice, setChoice] = useState<PhoneChoice | null>(null);

  function choosePhone(newChoice: PhoneChoice): void {
    const [firstPhone, secondPhone] = newChoice.phones;
    if (secondPhone) setChoice(newChoice);
    else if (firstPhone) newChoice.onChoose(firstPhone.number);
  }

  const phoneSheet = choice && (
    <MenuSheet
      title={choice.title}
      subtitle="Choose a number"
      onClose={() => setChoice(null)}
      items={choice.phones.map(({ label, number }) => ({
        icon: "call",
        title: formatNumber(number, homeRegion),
        subtitle: label,
        onPress: () => choice.onChoose(number),
      }))}
    />
  );
  return { choosePhone, phoneSheet };
}
