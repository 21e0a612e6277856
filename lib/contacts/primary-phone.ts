import type { Contact, ContactPhone } from "./contact";

/** The number to call when the user names no other: the first mobile number, or else the first that is not a fax. */
export function getPrimaryPhone({ phones }: Contact): ContactPhone | undefined {
  return phones.find(({ label }) => label === "Mobile") ?? phones.find(({ label }) => !/fax/i.test(label));
}
