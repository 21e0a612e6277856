import { formatDistance } from "@/lib/maps/distance";
import { useRuntime } from "@/lib/runtime/context";

/** Returns the function that formats metres in the home region's units. */
export function useFormatDistance() {
  const { homeRegion } = useRuntime().services.config;
  return (distanceM: number) => formatDistance(distanceM, homeRegion);
}
