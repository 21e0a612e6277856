import { CardRow } from "@/components/ui/card-row";
import { IconButton } from "@/components/ui/icon-button";
import type { IconName } from "@/constants/icons";

interface RetryRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onRetry(): void;
}

/** A failure inside a card. Its button is an icon, which leaves the row's width to large text. */
export function RetryRow({ onRetry, ...content }: RetryRowProps) {
  const button = <IconButton icon="refresh" label="Try again" color="primary" onPress={() => onRetry()} />;
  return <CardRow {...content} tone="warning" trailing={button} />;
}
