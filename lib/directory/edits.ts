import { infiniteQueryOptions } from "@tanstack/react-query";
import { parsePhoneNumberFromString, getCountryCallingCode, type CountryCode } from "libphonenumber-js";
import { z } from "zod/v3";

import { readData, type ApiClient } from "@/lib/api/client";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { formatNumber } from "@/lib/numbers/phone-number";
import type { Core } from "@/lib/runtime/core";
import type { Position } from "@/lib/services/location";

import { invalidateBusiness, type Business } from "./businesses";
import { getChangePosition, type ListingChange } from "./changes";

export type DirectoryEdit = Schemas["DirectoryEdit"];

export const EDITS_QUERY_KEY = [ACCOUNT_QUERY_KEY, "directory-edits"];
export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;

export const EDIT_ERROR_MESSAGES = {
  no_change: "The listing already says this.",
  business_exists: "This business is already in the directory.",
  business_not_found: "This business is no longer in the directory.",
  rate_limited: "You’ve sent a lot of suggestions today. Try again tomorrow.",
};

/** Returns the E.164 form of `text` if it is a valid number with the calling code of `homeRegion`. */
export function parseNationalNumber(text: string, homeRegion: CountryCode): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), { defaultCountry: homeRegion, extract: false });
  const isNational = phoneNumber?.countryCallingCode === getCountryCallingCode(homeRegion);
  return isNational && phoneNumber.isValid() ? phoneNumber.number : undefined;
}

export function createListingFormSchema(homeRegion: CountryCode) {
  const numberSchema = z
    .string()
    .transform((text) => parseNationalNumber(text, homeRegion))
    .pipe(z.string({ message: "Enter a full national number, with its area code." }));
  return z.object({
    name: z.string().trim().min(1, "Enter the business’s name."),
    number: numberSchema,
    category: z.string().min(1, "Choose a category."),
    address: z.string().trim(),
    position: z
      .custom<Position | null>()
      .pipe(z.object({ lat: z.number(), lon: z.number() }, { message: "Place the pin on the map." })),
  });
}

export type ListingFormValues = z.input<ReturnType<typeof createListingFormSchema>>;
export type ListingFormResult = z.output<ReturnType<typeof createListingFormSchema>>;

export function createFormValues(listing: ListingChange, homeRegion: CountryCode): ListingFormValues {
  const { name = "", number = "", category = "", address = "" } = listing;
  const position = getChangePosition(listing) ?? null;
  return { name, number: formatNumber(number, homeRegion), category, address, position };
}

/** Holds only what the user changed, so that it cannot undo a change that was approved while the form was open. */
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

export async function sendEdit(
  core: Core,
  businessId: string | undefined,
  proposed: ListingChange,
): Promise<DirectoryEdit> {
  const edit = await readData(core.api.POST("/directory-edits", { body: { businessId, proposed } }));
  void core.queryClient.invalidateQueries({ queryKey: EDITS_QUERY_KEY });
  if (edit.status === "approved" && edit.businessId)
    invalidateBusiness(core, { id: edit.businessId, number: edit.proposed.number });
  return edit;
}

export async function withdrawEdit({ api, queryClient }: Core, id: string): Promise<void> {
  await api
    .DELETE("/directory-edits/{id}", { params: { path: { id } } })
    .finally(() => queryClient.invalidateQueries({ queryKey: EDITS_QUERY_KEY }));
}
