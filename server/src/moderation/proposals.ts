import type { CountryCode } from "libphonenumber-js/max";
import type { z } from "zod";

import { calculateDistanceM } from "../directory/geography";
import { parseNationalNumber } from "../directory/national-number";
import { completePositionCheck, listingInputSchema } from "../directory/schemas";
import { buildSearchName } from "../directory/search/words";
import { LISTING_FIELDS, type Listing } from "../directory/tables";
import { ProblemError } from "../http/problem";
import { parseInput } from "../http/schemas";

/** Two people who place a pin on the same building rarely choose the same point. */
const MAX_PIN_DISTANCE_M = 50;

export type Proposal = Partial<Listing>;

export const proposalInputSchema = listingInputSchema.partial().strict().check(completePositionCheck);

export function parseNewListing(proposal: Proposal): Listing {
  return parseInput(listingInputSchema, { address: "", ...proposal }, "body.proposed");
}

export function normalizeProposal(
  input: z.output<typeof proposalInputSchema>,
  homeRegion: CountryCode,
): Proposal {
  if (input.number === undefined) return input;
  const number = parseNationalNumber(input.number, homeRegion);
  if (number) return { ...input, number };
  const detail = `proposed.number must be a national number of ${homeRegion}, received "${input.number}"`;
  throw new ProblemError(400, "invalid_number", detail);
}

export function pickFields<Source extends object>(source: Source, fields: (keyof Source)[]): Partial<Source> {
  return Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Source>;
}

export function listProposedFields(proposal: Proposal) {
  return LISTING_FIELDS.filter((field) => proposal[field] !== undefined);
}

/** Returns the part of `proposal` that differs from `listing`. A position changes as a whole. */
export function selectChanges(proposal: Proposal, listing: Listing): Proposal {
  const hasMoved = proposal.lat !== listing.lat || proposal.lon !== listing.lon;
  const changedFields = listProposedFields(proposal).filter((field) =>
    field === "lat" || field === "lon" ? hasMoved : proposal[field] !== listing[field],
  );
  return pickFields(proposal, changedFields);
}

function isSameText(first = "", second = ""): boolean {
  return buildSearchName(first) === buildSearchName(second);
}

/** Whether both proposals set the same fields to the same values, apart from case, accents and punctuation. */
export function isSameChange(first: Proposal, second: Proposal): boolean {
  const getPosition = ({ lat = 0, lon = 0 }: Proposal) => ({ lat, lon });
  return (
    listProposedFields(first).join() === listProposedFields(second).join() &&
    isSameText(first.name, second.name) &&
    isSameText(first.address, second.address) &&
    first.number === second.number &&
    first.category === second.category &&
    calculateDistanceM(getPosition(first), getPosition(second)) <= MAX_PIN_DISTANCE_M
  );
}
