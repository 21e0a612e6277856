import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";

/** The latest `limit` messages exchanged with `number`, oldest first. Nothing is kept once no screen shows them. */
export function useMessages(number: string, limit: number) {
  const { sms, capabilities } = useRuntime().services;
  const isEnabled = usePermission("sms").isGranted && capabilities.readsSms;
  const query = useQuery({
    queryKey: ["messages", number, limit],
    queryFn: () => sms.getMessages(number, limit),
    enabled: isEnabled,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => (isEnabled ? sms.subscribe(() => void refetch()) : undefined), [isEnabled, sms, refetch]);
  return query;
}
