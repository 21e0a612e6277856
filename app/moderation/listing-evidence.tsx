import { CardHeading } from "@/app/directory/card-heading";
import { CategoryAvatar } from "@/app/directory/category-avatar";
import { ChangeList } from "@/app/directory/change-list";
import { MapView } from "@/app/maps/map-view";
import { Banner } from "@/components/ui/banner";
import type { Schemas } from "@/lib/api/types";
import { FALLBACK_CATEGORY } from "@/lib/directory/categories";
import { describeChanges, getChangePosition } from "@/lib/directory/changes";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount, formatDay, joinDetails } from "@/lib/text/format";

export function ListingEvidence({ item, title }: { item: Schemas["ListingQueueItem"]; title: string }) {
  const { homeRegion } = useRuntime().services.config;
  const { kind, business, before, after, authorCount, wasVerified, reputation } = item;
  const { category = FALLBACK_CATEGORY } = business ?? after;
  const position = getChangePosition(after);
  return (
    <>
      <CardHeading
        avatar={<CategoryAvatar category={category} />}
        title={title}
        subtitle={joinDetails(
          before ? "Edit" : "New listing",
          formatCount(authorCount, "person", "people"),
          formatDay(new Date(item.createdAt)),
        )}
        businessId={business?.id}
      />
      {kind === "review" && (
        <Banner
          icon="groups"
          tone="primary"
          message="Already live, because three people agreed."
          className="mb-3"
        />
      )}
      {wasVerified && (
        <Banner
          icon="verified"
          message={`This listing ${kind === "review" ? "was" : "is"} verified.`}
          className="mb-3"
        />
      )}
      {reputation && reputation.reportCount > 0 && (
        <Banner
          icon="report"
          tone="danger"
          message={`The new number has ${formatCount(reputation.reportCount, "spam report")}.`}
          className="mb-3"
        />
      )}
      <ChangeList changes={describeChanges(before, after, homeRegion)} />
      {position && (
        <MapView
          label="Map showing the suggested pin"
          focus={[position]}
          pin={position}
          className="mx-4 mb-4 h-32 rounded-xl"
        />
      )}
    </>
  );
}
