import { PhoneNumber, type MetadataJson } from "libphonenumber-js/core";
import { getCountryCallingCode, type CountryCode } from "libphonenumber-js/max";
import fullMetadata from "libphonenumber-js/max/metadata";

const UNFORMATTED_NUMBER_PATTERN = /^\+?[1-9]\d{6,14}$/;

interface RegionRules {
  prefix: `+${string}`;
  metadata: MetadataJson;
}

const rulesByRegion = new Map<CountryCode, RegionRules>();

/** The library lists every region of its metadata on each call, so this metadata has only one. */
function getRegionRules(region: CountryCode): RegionRules {
  const cachedRules = rulesByRegion.get(region);
  if (cachedRules) return cachedRules;

  const callingCode = getCountryCallingCode(region);
  const metadata = {
    ...fullMetadata,
    country_calling_codes: { [callingCode]: [region] },
    countries: { [region]: fullMetadata.countries[region] },
  };
  const rules: RegionRules = { prefix: `+${callingCode}`, metadata };
  rulesByRegion.set(region, rules);
  return rules;
}

/** Returns the E.164 form of `text` if it is a valid number of `region`, written without formatting. */
export function matchHomeNumber(text: string, region: CountryCode): string | undefined {
  if (!UNFORMATTED_NUMBER_PATTERN.test(text)) return undefined;
  const { prefix, metadata } = getRegionRules(region);
  const number = text.startsWith("+") ? text : prefix + text;
  if (!number.startsWith(prefix)) return undefined;
  return new PhoneNumber(number as `+${string}`, metadata).isValid() ? number : undefined;
}
