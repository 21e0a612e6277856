/** The standard labels of expo-contacts that are not one capitalized word. */
const LABELS = new Map([
  ["faxWork", "Work fax"],
  ["faxHome", "Home fax"],
  ["otherFax", "Other fax"],
  ["companyMain", "Company main"],
  ["workMobile", "Work mobile"],
  ["workPager", "Work pager"],
  ["ttyTdd", "TTY"],
  ["isdn", "ISDN"],
  ["mms", "MMS"],
  ["domesticPartner", "Domestic partner"],
  ["referredBy", "Referred by"],
  ["appleWatch", "Apple Watch"],
  ["iPhone", "iPhone"],
  ["iCloud", "iCloud"],
]);

export function convertFromNativeLabel(nativeLabel: string | null | undefined): string {
  if (!nativeLabel) return "Other";
  return LABELS.get(nativeLabel) ?? nativeLabel.charAt(0).toUpperCase() + nativeLabel.slice(1);
}

/** expo-contacts matches standard labels in any case, and stores any other text as a custom label. */
export function convertToNativeLabel(label: string): string {
  return [...LABELS].find(([, text]) => text === label)?.[0] ?? label;
}
