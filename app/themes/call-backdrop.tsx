import { useCallTheme } from "@/lib/themes/use-call-theme";

import { ThemeBackdrop } from "./theme-backdrop";

/** The background of the incoming and in-call screens. */
export function CallBackdrop({ contactId, isRinging }: { contactId: string | null; isRinging: boolean }) {
  return <ThemeBackdrop theme={useCallTheme(contactId)} isRinging={isRinging} />;
}
