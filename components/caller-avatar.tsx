import { Avatar, type AvatarProps } from "@/components/ui/avatar";
import type { Caller } from "@/lib/callers/caller";
import { getCategoryDetails } from "@/lib/directory/categories";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";

export function getCallerAvatarProps({ spam, business, contactMatch, isHidden, name }: Caller): AvatarProps {
  if (spam) {
    const { icon, tone } = SPAM_CATEGORY_DETAILS[spam.category];
    return { icon, tone };
  }
  if (business) {
    const { icon, tone } = getCategoryDetails(business.category);
    return { icon, tone, shape: "square" };
  }
  if (isHidden) return { icon: "visibility-off", tone: "muted" };
  return { name: name ?? "", photoUri: contactMatch?.contact.photoUri };
}

export function CallerAvatar({ caller, size }: { caller: Caller; size?: number }) {
  return <Avatar {...getCallerAvatarProps(caller)} size={size} />;
}
