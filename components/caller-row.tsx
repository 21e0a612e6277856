import type { ComponentProps } from "react";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import type { Caller, SpamLabel } from "@/lib/callers/caller";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";

import { CallerAvatar } from "./caller-avatar";

function SpamBadge({ spam }: { spam: SpamLabel }) {
  const { tone } = SPAM_CATEGORY_DETAILS[spam.category];
  const label = spam.category === "other" ? "Spam" : SPAM_CATEGORY_DETAILS[spam.category].label;
  return <Badge label={spam.isOwnReport ? label : `${label} ${spam.score}`} tone={tone} />;
}

interface CallerRowProps extends Partial<ComponentProps<typeof ListRow>> {
  caller: Caller;
  /** Adds a call button. */
  onCall?(): void;
}

export function CallerRow({ caller, onCall, titleSuffix, ...rowProps }: CallerRowProps) {
  const { spam, business } = caller;
  return (
    <ListRow
      leading={<CallerAvatar caller={caller} />}
      title={caller.title}
      titleSuffix={
        <>
          {titleSuffix}
          {business?.verified && !spam && <Icon name="verified" size={16} color="primary" />}
        </>
      }
      badge={spam && <SpamBadge spam={spam} />}
      action={
        onCall && <IconButton icon="call" label={`Call ${caller.title}`} color="primary" onPress={onCall} />
      }
      {...rowProps}
    />
  );
}
