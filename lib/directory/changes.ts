import type { CountryCode } from "libphonenumber-js";

import type { Schemas } from "@/lib/api/types";
import { formatDistance, measureDistanceM } from "@/lib/maps/distance";
import { formatNumber } from "@/lib/numbers/phone-number";
import type { Position } from "@/lib/services/location";

import { getCategoryDetails } from "./categories";

export type ListingChange = Schemas["ListingChange"];

export interface FieldChange {
  label: string;
  /** Absent if the field had no value. */
  before?: string;
  after: string;
}

export function getChangePosition(change: ListingChange | null): Position | undefined {
  return change?.lat === undefined || change.lon === undefined
    ? undefined
    : { lat: change.lat, lon: change.lon };
}

/** Describes each field of `after` in the user's words. `before` is null for a new listing. */
export function describeChanges(
  before: ListingChange | null,
  after: ListingChange,
  homeRegion: CountryCode,
): FieldChange[] {
  const textFields = [
    { field: "name", label: "Name", formatValue: String },
    { field: "number", label: "Phone", formatValue: (number: string) => formatNumber(number, homeRegion) },
    {
      field: "category",
      label: "Category",
      formatValue: (category: string) => getCategoryDetails(category).label,
    },
    { field: "address", label: "Address", formatValue: (address: string) => address || "No address" },
  ] as const;

  const changes = textFields.flatMap(({ field, label, formatValue }): FieldChange[] => {
    const [oldValue, newValue] = [before?.[field], after[field]];
    if (newValue === undefined) return [];
    return [{ label, before: oldValue ? formatValue(oldValue) : undefined, after: formatValue(newValue) }];
  });

  const [oldPosition, newPosition] = [getChangePosition(before), getChangePosition(after)];
  if (!oldPosition || !newPosition) return changes;
  return [
    ...changes,
    {
      label: "Pin",
      after: `Moved ${formatDistance(measureDistanceM(oldPosition, newPosition), homeRegion)}`,
    },
  ];
}
