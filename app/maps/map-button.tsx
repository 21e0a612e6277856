import type { ComponentProps } from "react";

import { IconButton } from "@/components/ui/icon-button";

/** A round button that floats over a map. */
export function MapButton(props: Omit<ComponentProps<typeof IconButton>, "className">) {
  return <IconButton {...props} className="border border-border bg-surface shadow-sm" />;
}
