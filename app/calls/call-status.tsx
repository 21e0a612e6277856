import { useNow } from "@/hooks/use-now";
import type { Call } from "@/lib/calls/call";
import { getCallStatus } from "@/lib/calls/status";

const TIMER_INTERVAL_MS = 500;

/** The call's state or running timer, for use inside a `Text`. Only this re-renders as the timer runs. */
export function CallStatus({ call }: { call: Call }) {
  return getCallStatus(call, useNow(TIMER_INTERVAL_MS));
}
