import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";

import { CardRow, RadioRow } from "./card-row";
import { Sheet } from "./sheet";

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the item one of a set of choices. */
  isSelected?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are left out. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** A sheet of actions or choices, which closes when one is pressed. */
export function MenuSheet({ items, onClose, ...header }: MenuSheetProps) {
  function renderItem({ isSelected, onPress, ...content }: MenuItem, index: number) {
    function handlePress() {
      onClose();
      onPress();
    }
    if (isSelected === undefined)
      return <CardRow key={index} {...content} trailing={null} onPress={handlePress} />;
    return <RadioRow key={index} {...content} isSelected={isSelected} onPress={handlePress} />;
  }

  return (
    <Sheet {...header} onClose={onClose}>
      {items.filter((item) => item !== false).map(renderItem)}
    </Sheet>
  );
}
