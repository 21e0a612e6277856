import { infiniteQueryOptions } from "@tanstack/react-query";
import { parsePhoneNumberFromString, getCountryCallingCode, type CountryCode } from "libphonenumber-js";
import { z } from "zod";

import { readData, type ApiClient } from "@/lib/api/client";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { formatNumber } from "@/lib/numbers/phone-number";
import type { Position } from "@/lib/services/location";

import type { Business } from "./businesses";

export type DirectoryEdit = Schemas["DirectoryEdit"];
export type ListingChange = Schemas["ListingChange"];

export const EDITS_QUERY_KEY = [ACCOUNT_QUERY_KEY, "directory-edits"];
export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;

export const EDIT_ERROR_MESSAGES = {
  no_change: "The listing already says this.",
  business_exists: "This business is already in the directory.",
  business_not_found: "This business is no longer in the directory.",
  rate_limited: "You’ve sent a lot of suggestions today. Try again tomorrow.",
};

export function createListingFormSchema(homeRegion: CountryCode) {
  const numberSchema = z.string().transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text.trim(), {
      defaultCountry: homeRegion,
      extract: false,
    });
    const isNational = phoneNumber?.countryCallingCode === getCountryCallingCode(homeRegion);
    if (isNational && phoneNumber.isValid()) return phoneNumber.number as string;
    context.addIssue("Enter a full national number, with its area code.");
    return z.NEVER;
  });
  return z.object({
    name: z.string().trim().min(1, "Enter the business’s name."),
    number: numberSchema,
    category: z.string().min(1, "Choose a category."),
    address: z.string().trim(),
    position: z
      .custom<Position | null>()
      .pipe(z.object({ lat: z.number(), lon: z.number() }, "Place the pin on the map.")),
  });
}

export type ListingFormValues = z.input<ReturnType<typeof createListingFormSchema>>;
export type ListingFormResult = z.output<ReturnType<typeof createListingFormSchema>>;

export function createFormValues(
  business: Business | undefined,
  number: string,
  homeRegion: CountryCode,
): ListingFormValues {
  return {
    name: business?.name ?? "",
    number: formatNumber(business?.number ?? number, homeRegion),
    category: business?.category ?? "",
    address: business?.address ?? "",
    position: business ? { lat: business.lat, lon: business.lon } : null,
  };
}

/** Sends only what the user changed, so that it cannot undo a change that was approved while the form was open. */
export function buildProposal(
  { position, ...fields }: ListingFormResult,
  business: Business | undefined,
): ListingChange {
  const changedFields = Object.entries(fields).filter(
    ([field, value]) => business?.[field as keyof typeof fields] !== value,
  );
  const hasMoved = position.lat !== business?.lat || position.lon !== business.lon;
  return { ...Object.fromEntries(changedFields), ...(hasMoved && position) };
}

export function getEditsQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: EDITS_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/directory-edits", { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isLive: true },
  });
}
