import { View } from "react-native";

import { CardHeading } from "@/app/directory/card-heading";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { SPAM_CATEGORIES, SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatCount, formatDay, joinDetails } from "@/lib/text/format";

interface NoteListProps {
  title: string;
  notes: { note: string | null; source: string; createdAt: string }[];
}

function NoteList({ title, notes }: NoteListProps) {
  return (
    <View className="gap-2 px-4 pb-4">
      <Text variant="detail" className="font-semibold">
        {title}
      </Text>
      {notes.map(({ note, source, createdAt }, index) => (
        <View key={index} accessible className="rounded-xl bg-background px-3 py-2">
          {note ? <Text>{`“${note}”`}</Text> : null}
          <Text variant="caption" color="muted">
            {joinDetails(source, formatDay(new Date(createdAt)))}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DisputeEvidence({ item, title }: { item: Schemas["DisputeQueueItem"]; title: string }) {
  const { score, reportCount, topCategory, categoryCounts, business } = item.reputation;
  const { icon, tone } = SPAM_CATEGORY_DETAILS[topCategory ?? "other"];
  const disputeNotes = item.disputes
    .filter(({ note, isFromNumberHolder }) => note || isFromNumberHolder)
    .map((dispute) => ({
      ...dispute,
      source: dispute.isFromNumberHolder ? "From the number’s holder" : "From a user",
    }));
  const reportNotes = item.reports
    .filter(({ note }) => note)
    .map((report) => ({ ...report, source: SPAM_CATEGORY_DETAILS[report.category].label }));

  return (
    <>
      <CardHeading
        avatar={<Avatar icon={icon} tone={tone} />}
        title={title}
        subtitle={joinDetails("Disputed label", formatDay(new Date(item.createdAt)))}
        businessId={business?.id}
      />
      <View className="flex-row flex-wrap gap-1.5 px-4 pb-4">
        <Badge label={`Score ${score}`} tone={tone} />
        {SPAM_CATEGORIES.filter((category) => categoryCounts[category] > 0).map((category) => (
          <Badge
            key={category}
            label={`${SPAM_CATEGORY_DETAILS[category].label} × ${categoryCounts[category]}`}
            tone="muted"
          />
        ))}
        {business && (
          <Badge
            icon={business.verified ? "verified" : "storefront"}
            label={business.name}
            className="max-w-full"
          />
        )}
      </View>
      <NoteList
        title={`${formatCount(item.authorCount, "person says", "people say")} it’s not spam`}
        notes={disputeNotes}
      />
      <NoteList title={`${formatCount(reportCount, "report")} in 90 days`} notes={reportNotes} />
    </>
  );
}
