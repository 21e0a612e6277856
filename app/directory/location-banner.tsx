import { Banner } from "@/components/ui/banner";
import { usePermission } from "@/hooks/use-permission";

/** Explains why results that should be nearest first are in relevance order. */
export function LocationBanner({ onRetry }: { onRetry(): void }) {
  const permission = usePermission("location");
  const allowLabel = permission.status === "blocked" ? "Settings" : "Allow";
  return (
    <Banner
      icon="location-off"
      className="mt-1.5"
      message={`${permission.isGranted ? "Can’t find your location" : "Location is off"}, so results are sorted by relevance.`}
      action={
        permission.isGranted
          ? { label: "Try again", onPress: onRetry }
          : { label: allowLabel, onPress: permission.requestPermission }
      }
    />
  );
}
