/** The `name` of a contact that has no name, company, number or email address. */
export const UNNAMED_CONTACT_NAME = "No name";

export interface ContactPhone {
  /** As users read it, such as "Mobile". */
  label: string;
  /** As it was saved, with any formatting. */
  number: string;
}

export interface Contact {
  id: string;
  name: string;
  /** A contact without a person's name has its company as `name`. */
  company?: string;
  phones: ContactPhone[];
  photoUri: string | null;
  isFavorite: boolean;
  /** `month` is 1 to 12. */
  birthday: { month: number; day: number } | null;
}

export interface ContactMatch {
  contact: Contact;
  phone: ContactPhone;
}
