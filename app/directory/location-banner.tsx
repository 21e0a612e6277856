import { usePosition } from "@/app/maps/use-position";
import { Banner } from "@/components/ui/banner";

/** Explains why results that should be nearest first are in relevance order. */
export function LocationBanner() {
  const { permission, refreshPosition } = usePosition();
  const allowLabel = permission.status === "blocked" ? "Settings" : "Allow";
  return (
    <Banner
      icon="location-off"
      className="mt-1.5"
      message={`${permission.isGranted ? "Can’t find your location" : "Location is off"}, so results are sorted by relevance.`}
      action={permission.isGranted ? { label: "Try again", onPress: refreshPosition } : { label: allowLabel, onPress: permission.requestPermission }}
    />
  );
}
