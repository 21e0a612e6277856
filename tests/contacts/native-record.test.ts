import { convertFromNative, convertToNative, createPatch } from "@/adapters/contacts/native-record";
import { getContactChanges } from "@/lib/contacts/contact-form";
import { createContactRecord } from "@/lib/contacts/contact-record";

const stored = convertFromNative({
  id: "1",
  givenName: "Maya",
  middleName: "Inés",
  company: "Harbor Dental",
  phones: [
    { id: "10", label: "ttyTdd", number: "555-0101" },
    { id: "11", label: "faxWork", number: "555-0102" },
  ],
});

function createPatchForEdit(edit: object) {
  return createPatch(getContactChanges({ ...stored, isBusiness: false, ...edit }, stored), stored);
}

test("an untouched form patches nothing", () => {
  expect(createPatchForEdit({})).toStrictEqual({});
});

test("a new name patches only that field", () => {
  expect(createPatchForEdit({ givenName: "Maia" })).toStrictEqual({ givenName: "Maia" });
});

test("an emptied field is cleared", () => {
  expect(createPatchForEdit({ company: " " })).toStrictEqual({ company: null });
});

test("an added number keeps the rows and labels of the others", () => {
  const phones = [...stored.phones, { label: "Home fax", value: "555-0103" }];

  expect(createPatchForEdit({ phones })).toStrictEqual({
    phones: [
      { id: "10", number: "555-0101" },
      { id: "11", number: "555-0102" },
      { label: "faxHome", number: "555-0103" },
    ],
  });
});

test("a number that another app deleted during the edit is added again", () => {
  const phones = [{ id: "99", label: "Work", value: "555-0104" }];

  expect(createPatch({ phones }, stored)).toStrictEqual({ phones: [{ label: "Work", number: "555-0104" }] });
});

test.each([
  { isAndroid: true, expected: { dates: [{ label: "Birthday", date: { month: 3, day: 22 } }] } },
  { isAndroid: false, expected: { dates: [], birthday: { month: 3, day: 22 } } },
])("a birthday goes where the platform keeps it (isAndroid: $isAndroid)", ({ isAndroid, expected }) => {
  const record = createContactRecord({ dates: [{ label: "Birthday", year: null, month: 3, day: 22 }] });

  expect(convertToNative(record, isAndroid)).toMatchObject(expected);
});
