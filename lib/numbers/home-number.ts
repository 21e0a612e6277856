import { getCountryCallingCode, Metadata, type CountryCode } from "libphonenumber-js";

const FORMATTED_DIGITS_PATTERN = /^\+?[\d ().-]+$/;

type HomeNumberMatcher = (text: string) => string | undefined;

const matchersByRegion = new Map<CountryCode, HomeNumberMatcher>();

/** If all national numbers have one length, digits of that length cannot include a national prefix. */
function createMatcher(region: CountryCode): HomeNumberMatcher {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(region);
  const plan = metadata.numberingPlan;
  const [length, ...otherLengths] = plan?.possibleLengths() ?? [];
  if (!plan || !length || otherLengths.length > 0) return () => undefined;

  const callingCode = getCountryCallingCode(region);
  const pattern = new RegExp(`^(?!${plan.IDDPrefix()})(?:\\+?${callingCode})?([2-9]\\d{${length - 1}})$`);
  return (text) => {
    if (!FORMATTED_DIGITS_PATTERN.test(text)) return undefined;
    const nationalNumber = pattern.exec(text.replace(/[ ().-]+/g, ""))?.[1];
    return nationalNumber && `+${callingCode}${nationalNumber}`;
  };
}

/**
 * The E.164 form of a plainly written number of `homeRegion`, or `undefined` if `text` needs the parser. The
 * parser gives the same result, but is slow: it tries each region that shares the calling code.
 */
export function matchHomeNumber(text: string, homeRegion: CountryCode): string | undefined {
  const matchNumber = matchersByRegion.get(homeRegion) ?? createMatcher(homeRegion);
  matchersByRegion.set(homeRegion, matchNumber);
  return matchNumber(text);
}
