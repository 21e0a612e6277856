import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useNumberLists } from "@/hooks/use-number-lists";
import { useUser } from "@/hooks/use-user";
import { getOutcome, getStoppingRule } from "@/lib/call-log/outcome";
import type { CallLogEntry } from "@/lib/call-log/tables";
import type { Caller } from "@/lib/callers/caller";
import { listRowsOfUser } from "@/lib/outbox/rows";
import { useRuntime } from "@/lib/runtime/context";

/** Says that the number is blocked, that a rule stopped its last call, or that the user's report is unsent. */
export function NumberNotices({
  caller,
  lastEntry,
}: {
  caller: Caller;
  lastEntry: CallLogEntry | undefined;
}) {
  const { outbox } = useRuntime();
  const navigation = useNavigation();
  const user = useUser();
  const { isBlocked, isAllowed, allowNumber } = useNumberLists(caller.dialString);
  const hasUnsentReport = useStore(outbox.store, ({ rows }) =>
    listRowsOfUser(rows, user?.id ?? null).some(
      (row) => row.number === caller.number && row.request.kind === "report",
    ),
  );

  const allowAction = { label: "Always allow", onPress: allowNumber };
  const rule = lastEntry && lastEntry.screeningReason !== "blockList" && getStoppingRule(lastEntry);
  return (
    <>
      {isBlocked && (
        <Banner
          icon="block"
          tone="danger"
          className="mt-3"
          message="On your block list"
          action={allowAction}
        />
      )}
      {rule && !isBlocked && !isAllowed && (
        <Banner
          icon="shield"
          className="mt-3"
          message={`Last call ${getOutcome(lastEntry)}: ${rule}`}
          action={allowAction}
        />
      )}
      {hasUnsentReport && user && (
        <Banner
          icon="schedule-send"
          tone="primary"
          className="mt-3"
          message="Your report will be sent as soon as possible."
        />
      )}
      {hasUnsentReport && !user && (
        <Banner
          icon="schedule-send"
          tone="primary"
          className="mt-3"
          message="Your report isn’t shared yet."
          action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
        />
      )}
    </>
  );
}
