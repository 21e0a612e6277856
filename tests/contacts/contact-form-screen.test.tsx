import { act, screen, userEvent } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const maya = createSampleContact("Maya Alvarez", "(415) 555-0142");
const jonah = createSampleContact("Jonah Okafor", "(415) 555-0143", "(650) 555-0143");

function openContact(route, contact) {
  return renderApp({ contacts: [contact], route, params: { contactId: contact.id } });
}

describe("form", () => {
  test("creates a contact with a photo and two numbers", async () => {
    const phone = await renderApp({ route: "ContactEdit", params: {} });
    phone.files.nextPick.image = { uri: "file:///photo.jpg", width: 800, height: 800 };

    await pressButton("Add photo");
    await typeText("First name", " Ada ");
    await typeText("Phone", "415 555 0170");
    await pressButton("Add phone");
    await typeText("Phone 2", "415 555 0171");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Ada" })).toBeVisible();
    expect(await phone.contacts.getContacts()).toMatchObject([
      {
        photoUri: "file:///photo.jpg",
        phones: [
          { label: "Mobile", number: "415 555 0170" },
          { label: "Home", number: "415 555 0171" },
        ],
      },
    ]);
  });

  test("an edit keeps the fields that the form does not show", async () => {
    const details = {
      middleName: "Inés",
      jobTitle: "Architect",
      urls: [{ label: "Work", value: "example.com" }],
    };
    const phone = await openContact("ContactEdit", { ...maya, birthday: { month: 3, day: 22 }, details });
    const recordBefore = await phone.contacts.getRecord(maya.id);

    await typeText("Last name", "Chen");
    await pressButton("Save");

    expect(await phone.contacts.getRecord(maya.id)).toEqual({ ...recordBefore, familyName: "Chen" });
  });

  test("removing one number keeps the row of the other", async () => {
    const phone = await openContact("ContactEdit", jonah);
    const { phones } = await phone.contacts.getRecord(jonah.id);

    await pressButton("Remove phone");
    await pressButton("Save");

    expect((await phone.contacts.getRecord(jonah.id)).phones).toEqual([phones[1]]);
  });

  test("an edit of the numbers keeps what another app changed while the form was open", async () => {
    const phone = await openContact("ContactEdit", jonah);
    await typeText("Phone", "415 555 0170");
    const [firstPhone, secondPhone] = (await phone.contacts.getRecord(jonah.id)).phones;
    const phones = [
      firstPhone,
      { ...secondPhone, value: "415 555 0171" },
      { label: "Home", value: "415 555 0172" },
    ];
    await act(() => phone.contacts.updateContact(jonah.id, { phones }));

    await pressButton("Save");

    expect((await phone.contacts.getRecord(jonah.id)).phones.map(({ value }) => value)).toEqual([
      "415 555 0170",
      "415 555 0171",
      "415 555 0172",
    ]);
  });

  test("a saved contact is not reported as failed when the app's own storage is full", async () => {
    const phone = await renderApp({ route: "ContactEdit", params: {} });
    jest.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"));
    jest.spyOn(console, "warn").mockImplementation(() => {});

    await typeText("First name", "Ada");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Ada" })).toBeVisible();
  });

  test("moves a person to Business", async () => {
    const phone = await openContact("ContactEdit", maya);

    await userEvent.press(await screen.findByRole("radio", { name: "Business" }));
    await pressButton("Save");
    await phone.navigateTo("Tabs", { screen: "Contacts" });

    expect(await screen.findByText("No contacts yet")).toBeVisible();
  });

  test("refuses an empty contact", async () => {
    await renderApp({ route: "ContactEdit", params: {} });

    await pressButton("Save");

    expect(await screen.findByText("Enter a name or a number")).toBeVisible();
  });

  test("a failed save keeps what was typed", async () => {
    const phone = await renderApp({ route: "ContactEdit", params: {} });
    jest.spyOn(phone.contacts, "createContact").mockRejectedValue(new Error("read-only"));

    await typeText("First name", "Ada");
    await pressButton("Save");

    expect(await screen.findByText(/couldn’t save this contact/)).toBeVisible();
    expect(screen.getByDisplayValue("Ada")).toBeVisible();
  });

  test("asks before discarding changes", async () => {
    await openContact("ContactEdit", maya);

    await typeText("First name", "Maia");
    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });

  test("a number that was added to a contact names its calls", async () => {
    const phone = await renderApp({
      contacts: [maya],
      route: "AddToContact",
      params: { number: "+15105550133" },
    });
    await pressButton(maya.name);
    await pressButton("Save");

    await phone.ringFrom("5105550133");

    expect(await screen.findByText(maya.name)).toBeVisible();
  });
});
