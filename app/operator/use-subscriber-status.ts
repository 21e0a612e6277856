import { millisecondsInMinute } from "date-fns/constants";

import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-user";
import { getSubscriberStatus, type SubscriberStatus } from "@/lib/operator/subscriber-status";

export function useSubscriberStatus(): SubscriberStatus {
  return getSubscriberStatus(useUser(), useNow(millisecondsInMinute));
}
