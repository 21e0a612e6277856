import { Contact } from "expo-contacts";
import { Platform } from "react-native";

import { createContactRecord } from "@/lib/contacts/contact-record";

jest.mock("@react-native-async-storage/async-storage", () => ({ getItem: async () => null }));
jest.mock("expo-image", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-contacts", () => jest.requireActual("./expo-contacts-mock"));

// The adapter reads the platform when it loads.
jest.replaceProperty(Platform, "OS", "ios");
const service = jest.requireActual("@/adapters/contacts/contacts").createContactService();

const record = createContactRecord({ dates: [{ label: "Birthday", year: null, month: 3, day: 22 }] });

beforeEach(() => jest.clearAllMocks());

test("stores the birthday of a new contact", async () => {
  await service.createContact(record);

  expect(Contact.prototype.setBirthday.mock.calls).toEqual([[{ month: 3, day: 22 }]]);
});

test("leaves no contact when its birthday cannot be stored", async () => {
  Contact.prototype.setBirthday.mockRejectedValueOnce(new Error("Save failed"));

  await expect(service.createContact(record)).rejects.toThrow("Save failed");
  expect(Contact.prototype.delete).toHaveBeenCalledTimes(1);
});

test("reads an undefined year as no year", async () => {
  const dates = [{ id: "2", label: "anniversary", date: { year: 2 ** 63, month: 6, day: 1 } }];
  Contact.prototype.getDetails.mockResolvedValue({ id: "1", dates });

  expect((await service.getRecord("1")).dates).toEqual([
    { label: "Anniversary", year: null, month: 6, day: 1 },
  ]);
});

test("a new name patches only that field", async () => {
  Contact.prototype.getDetails.mockResolvedValue({ id: "1", givenName: "Maya" });

  await service.updateContact("1", { givenName: "Maia" });

  expect(Contact.prototype.patch.mock.calls).toStrictEqual([[{ givenName: "Maia" }]]);
});
