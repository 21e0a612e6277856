import { useState, type ComponentProps } from "react";

import { CardRow } from "@/components/ui/card-row";
import { MenuSheet } from "@/components/ui/menu-sheet";
import type { ScreeningAction } from "@/lib/screening/evaluate-call";

import { ACTION_DETAILS } from "./action-details";

interface ActionRowProps<Action extends ScreeningAction> extends Pick<
  ComponentProps<typeof CardRow>,
  "title" | "icon" | "tone"
> {
  actions: readonly Action[];
  selectedAction: Action;
  onSelect(action: Action): void;
}

/** A rule, with a sheet that chooses what it does to a call. */
export function ActionRow<Action extends ScreeningAction>({
  actions,
  selectedAction,
  onSelect,
  ...rowProps
}: ActionRowProps<Action>) {
  const [isOpen, setIsOpen] = useState(false);

  function createMenuItem(action: Action) {
    const { title, subtitle, icon, tone } = ACTION_DETAILS[action];
    return {
      title,
      subtitle,
      icon,
      tone,
      isSelected: action === selectedAction,
      onPress: () => onSelect(action),
    };
  }

  return (
    <>
      <CardRow {...rowProps} value={ACTION_DETAILS[selectedAction].title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={rowProps.title}
          onClose={() => setIsOpen(false)}
          items={actions.map(createMenuItem)}
        />
      )}
    </>
  );
}
