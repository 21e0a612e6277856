import { useUser } from "@/hooks/use-user";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

/** The signed-in user's number, formatted so that it never breaks across lines. */
export function useOwnNumber(): string {
  const { homeRegion } = useRuntime().services.config;
  return formatNumber(useUser()?.authSubject ?? "", homeRegion)
    .replaceAll(" ", "\u00a0")
    .replaceAll("-", "\u2011");
}
