import { useStore } from "zustand";

import { getNumberKey } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { useAction } from "./use-action";

/** Whether `dialString` is blocked or always allowed, and the actions that change that. */
export function useNumberLists(dialString: string) {
  const { lists, services } = useRuntime();
  const numberKey = getNumberKey(dialString, services.config.homeRegion);
  const runAction = useAction();
  const unblockNumber = () =>
    runAction(lists.removeNumbers("blockedNumbers", [numberKey]), { message: "Unblocked" });

  return {
    isBlocked: useStore(lists.store, (state) => state.blockedNumbers.has(numberKey)),
    isAllowed: useStore(lists.store, (state) => state.allowedNumbers.has(numberKey)),
    unblockNumber,
    blockNumber() {
      const toast = {
        message: "Blocked. Its calls won’t ring.",
        action: { label: "Undo", onPress: unblockNumber },
      };
      runAction(lists.addNumbers("blockedNumbers", [numberKey]), toast);
    },
    allowNumber: () =>
      runAction(lists.addNumbers("allowedNumbers", [numberKey]), {
        message: "Calls from this number will always ring.",
      }),
    stopAllowingNumber: () =>
      runAction(lists.removeNumbers("allowedNumbers", [numberKey]), {
        message: "Your rules apply to this number again.",
      }),
  };
}
