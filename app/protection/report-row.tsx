import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { useConfirm } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useAction } from "@/hooks/use-action";
import { formatNumber } from "@/lib/numbers/phone-number";
import type { ListedReport, ReportStatus } from "@/lib/reports/report-list";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, joinDetails } from "@/lib/text/format";

const STATUS_LABELS: Record<ReportStatus, string> = {
  waiting: "Waiting to send",
  onPhoneOnly: "On this phone",
  active: "Shared",
  disputed: "Under review",
  removed: "Removed by a moderator",
};

export function ReportRow({ report }: { report: ListedReport }) {
  const { reports, services } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();
  const { label, icon, tone } = SPAM_CATEGORY_DETAILS[report.category];
  const title = formatNumber(report.number, services.config.homeRegion);

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: "Withdraw this report?",
      message: `${title} will no longer be marked as spam by your report, for you or for others.`,
      confirmLabel: "Withdraw",
      isDestructive: true,
    });
    if (isConfirmed) runAction(reports.withdrawReport(report.number), { message: "Report withdrawn" });
  }

  return (
    <ListRow
      leading={<Avatar icon={icon} tone={tone} />}
      title={title}
      badge={<Badge label={label} tone={tone} />}
      subtitle={joinDetails(STATUS_LABELS[report.status], formatDay(report.createdAt))}
      onPress={() => navigation.navigate("NumberDetail", { dialString: report.number })}
      action={
        <IconButton
          icon="undo"
          color="muted"
          label={`Withdraw report on ${title}`}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}
