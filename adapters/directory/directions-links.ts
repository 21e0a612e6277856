import type { MapService } from "@/lib/services/maps";

/** A `geo:` link lets the user choose among their maps apps. It cannot carry the travel mode. */
export const buildAndroidDirectionsUrl: MapService["buildDirectionsUrl"] = ({ lat, lon, name }) =>
  `geo:${lat},${lon}?q=${lat},${lon}(${encodeURIComponent(name.replace(/[()]/g, ""))})`;

export const buildIosDirectionsUrl: MapService["buildDirectionsUrl"] = ({ lat, lon }, mode) =>
  `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${mode === "walking" ? "w" : "d"}`;
