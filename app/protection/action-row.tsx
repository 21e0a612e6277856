import { useState, type ComponentProps } from "react";

import { CardRow } from "@/components/ui/card-row";
import { MenuSheet } from "@/components/ui/menu-sheet";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import type { ScreeningAction } from "@/lib/screening/evaluate-call";

const ACTION_DETAILS: Record<
  ScreeningAction,
  { title: string; subtitle: string; icon: IconName; tone: Tone }
> = {
  allow: { title: "Ring", subtitle: "Rings as usual", icon: "ring-volume", tone: "success" },
  warn: { title: "Warn", subtitle: "Rings, with a warning", icon: "gpp-maybe", tone: "warning" },
  silence: {
    title: "Silence",
    subtitle: "Shows on screen without a sound",
    icon: "notifications-off",
    tone: "muted",
  },
  block: { title: "Block", subtitle: "Rejected, and listed in Recents", icon: "block", tone: "danger" },
};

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
  return (
    <>
      <CardRow {...rowProps} value={ACTION_DETAILS[selectedAction].title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={rowProps.title}
          onClose={() => setIsOpen(false)}
          items={actions.map((action) => ({
            ...ACTION_DETAILS[action],
            isSelected: action === selectedAction,
            onPress: () => onSelect(action),
          }))}
        />
      )}
    </>
  );
}
