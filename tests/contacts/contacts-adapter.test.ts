import { Contact } from "expo-contacts";

import { createContactService } from "@/adapters/contacts/contacts";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-contacts", () => jest.requireActual("./expo-contacts-mock"));

const details = {
  id: "1",
  fullName: "Maya Alvarez",
  givenName: "Maya",
  phones: [
    { id: "10", label: "mobile", number: "555-0142" },
    { id: "11", label: "other", number: "555-0142" },
  ],
};

beforeEach(() => {
  jest.clearAllMocks();
  Contact.prototype.getDetails.mockResolvedValue(details);
  Contact.prototype.getDates.mockResolvedValue([
    { id: "12", label: "birthday", date: { month: 3, day: 22 } },
  ]);
  Contact.getAllDetails.mockImplementation(async (fields) => {
    if (fields.includes("DATES")) throw new Error("Invalid date format");
    return [details];
  });
});

test("a malformed date on the phone does not hide the contacts", async () => {
  expect(await createContactService().getContacts()).toMatchObject([
    { name: "Maya Alvarez", birthday: null },
  ]);
});

test("a malformed date on the phone does not drop other contacts' dates from an export", async () => {
  expect(await createContactService().getAllRecords()).toMatchObject([
    { dates: [{ label: "Birthday", day: 22 }] },
  ]);
});

test("lists a number once when another app has copied it", async () => {
  const [contact] = await createContactService().getContacts();

  expect(contact.phones).toEqual([{ label: "Mobile", number: "555-0142" }]);
});

test("starring a contact patches nothing else", async () => {
  await createContactService().updateContact("1", { isFavorite: true });

  expect(Contact.prototype.patch.mock.calls).toStrictEqual([[{ isFavourite: true }]]);
});

test("reads the name from the first account, not from a messaging app's copy", async () => {
  Contact.prototype.getGivenName.mockResolvedValueOnce("Maia");

  expect(await createContactService().getRecord("1")).toMatchObject({ givenName: "Maia" });
});

test("writes a new name to the first account, not to a messaging app's copy", async () => {
  await createContactService().updateContact("1", { givenName: "Maia" });

  expect(Contact.prototype.setGivenName.mock.calls).toEqual([["Maia"]]);
  expect(Contact.prototype.setFamilyName).not.toHaveBeenCalled();
  expect(Contact.prototype.patch).not.toHaveBeenCalled();
});
