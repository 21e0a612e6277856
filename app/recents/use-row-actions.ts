import { useNavigation } from "@react-navigation/native";

import { useConfirm } from "@/components/ui/dialog";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import { hideEntries, purgeEntries, restoreEntries } from "@/lib/call-log/deletion";
import type { CallGroup } from "@/lib/call-log/grouping";
import type { Caller } from "@/lib/callers/caller";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount } from "@/lib/text/format";

export function useRowActions() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const runAction = useAction();
  const confirm = useConfirm();

  async function explainHiddenNumber(title: string): Promise<void> {
    const opensRules = await confirm({
      title,
      message: "This call came without a number, so you can’t call back or report it.",
      confirmLabel: "Rules for hidden numbers",
      cancelLabel: "Close",
    });
    if (opensRules) navigation.navigate("SpamProtection");
  }

  return {
    openDetail({ isHidden, dialString, title }: Caller): void {
      if (isHidden) runAction(explainHiddenNumber(title));
      else navigation.navigate("NumberDetail", { dialString });
    },
    callBack({ entry }: CallGroup, { number, dialString }: Caller): void {
      if (entry.transport === "video" && number) navigation.navigate("VideoPreview", { number });
      else dialNumber(dialString);
    },
    deleteGroups(groups: CallGroup[]): void {
      const entryIds = groups.flatMap((group) => group.entryIds);
      runAction(hideEntries(runtime, entryIds), {
        message: `${formatCount(entryIds.length, "call")} deleted`,
        action: { label: "Undo", onPress: () => runAction(restoreEntries(runtime, entryIds)) },
        onExpire: () => runInBackground(purgeEntries(runtime, entryIds)),
      });
    },
  };
}
