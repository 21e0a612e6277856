import { useStore } from "zustand";

import { getNumberKey } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { useAction } from "./use-action";

/** Whether `dialString` is blocked or always allowed, and the actions that change that. */
export function useNumberLists(dialString: string) {
  const { lists, services, addressBook } = useRuntime();
  const numberKey = getNumberKey(dialString, services.config.homeRegion);
  const runAction = useAction();
  const isAllowed = useStore(lists.store, (state) => state.allowedNumbers.has(numberKey));
  const unblockNumber = () =>
    runAction(lists.removeNumbers("blockedNumbers", [numberKey]), { message: "Unblocked" });
  const allowNumber = () =>
    runAction(lists.addNumbers("allowedNumbers", [numberKey]), {
      message: "Calls from this number will always ring.",
    });

  /** The Call Directory list holds neither contacts nor short codes. */
  function getBlockMessage(): string {
    const isListable = numberKey.startsWith("+") && !addressBook.store.getState().findContact(dialString);
    return services.capabilities.hasCallDirectory && !isListable
      ? "Blocked in Ringwell. To stop its phone calls, block it in the Phone app too."
      : "Blocked. Its calls won’t ring.";
  }

  return {
    isBlocked: useStore(lists.store, (state) => state.blockedNumbers.has(numberKey)),
    isAllowed,
    unblockNumber,
    allowNumber,
    blockNumber: () =>
      runAction(lists.addNumbers("blockedNumbers", [numberKey]), {
        message: getBlockMessage(),
        action: { label: "Undo", onPress: isAllowed ? allowNumber : unblockNumber },
      }),
    stopAllowingNumber: () =>
      runAction(lists.removeNumbers("allowedNumbers", [numberKey]), {
        message: "Your rules apply to this number again.",
      }),
  };
}
