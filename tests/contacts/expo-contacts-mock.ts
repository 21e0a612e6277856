const METHOD_NAMES = [
  "getDetails",
  "getDates",
  "getPrefix",
  "getGivenName",
  "getMiddleName",
  "getFamilyName",
  "getSuffix",
  "setGivenName",
  "setFamilyName",
  "setBirthday",
  "patch",
  "delete",
];

export class Contact {
  static getAllDetails = jest.fn();
  static create = jest.fn(async () => new Contact("1"));

  constructor(id) {
    this.id = id;
  }
}
for (const name of METHOD_NAMES) Contact.prototype[name] = jest.fn();

/** Each field stands for its own name, such as "DATES". */
export const ContactField = new Proxy({}, { get: (_, name) => name });

export const addContactsChangeListener = jest.fn();
