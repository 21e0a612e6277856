import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createSampleBusiness, createSampleContact } from "@/dev/sample-data/contacts";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { createPickedFile } from "./picked-file";

const maya = createSampleContact("Maya Alvarez", "(415) 555-0142");
const jonah = createSampleContact("Jonah Okafor", "(415) 555-0143", "(650) 555-0143");
const vet = createSampleBusiness("Bayview Vet", "(707) 555-0150");

function openContact(route, contact) {
  return renderApp({ contacts: [contact], route, params: { contactId: contact.id } });
}

describe("list", () => {
  test("keeps businesses apart from personal contacts", async () => {
    await renderApp({ contacts: [maya, vet], tab: "Contacts" });
    expect(screen.queryByText(vet.name)).toBeNull();

    await userEvent.press(screen.getByRole("radio", { name: "Business" }));

    expect(await screen.findByText(vet.name)).toBeVisible();
    expect(screen.queryByText(maya.name)).toBeNull();
  });

  test("search covers businesses too", async () => {
    await renderApp({ contacts: [maya, vet], tab: "Contacts" });

    await typeText("Search contacts", "vet");

    expect(await screen.findByText(vet.name)).toBeVisible();
    expect(screen.queryByText(maya.name)).toBeNull();
  });

  test("a search without results leads back to the list", async () => {
    await renderApp({ contacts: [maya], tab: "Contacts" });
    await typeText("Search contacts", "zzz");

    await pressButton("Show all contacts");

    expect(await screen.findByText(maya.name)).toBeVisible();
  });

  test("renders one page of 5,000 contacts, and searches all of them", async () => {
    const contacts = Array.from({ length: 5_000 }, (_, index) => createSampleContact(`Person ${index}`));
    await renderApp({ contacts, tab: "Contacts" });
    expect((await screen.findAllByText(/^Person/)).length).toBeLessThan(50);

    await typeText("Search contacts", "person 4999");

    expect(await screen.findByText("Person 4999")).toBeVisible();
  });

  test("shows a contact that another app added", async () => {
    const phone = await renderApp({ tab: "Contacts" });

    await act(async () => phone.contacts.setContacts([maya]));

    expect(await screen.findByText(maya.name)).toBeVisible();
  });

  test("offers to try again after a failed read", async () => {
    await renderApp({
      contacts: [maya],
      tab: "Contacts",
      prepare: ({ contacts }) => jest.spyOn(contacts, "getContacts").mockRejectedValueOnce(new Error("busy")),
    });

    await pressButton("Try again");

    expect(await screen.findByText(maya.name)).toBeVisible();
  });
});

describe("detail", () => {
  test("a starred contact appears among the favorites", async () => {
    const phone = await openContact("ContactDetail", maya);

    await pressButton("Add to favorites");
    await phone.navigateTo("Tabs", { screen: "Contacts" });

    expect(await screen.findByRole("button", { name: "Maya Alvarez, favorite" })).toBeVisible();
  });

  test("asks which of several numbers to call", async () => {
    const phone = await openContact("ContactDetail", jonah);

    await pressButton("Call");
    await userEvent.press(screen.getAllByText("(650) 555-0143").at(-1));

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual(["6505550143"]));
  });

  test("dials a saved service code unchanged", async () => {
    const phone = await openContact("ContactDetail", createSampleContact("Balance", "*123*1#"));

    await pressButton("Call");

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual(["*123*1#"]));
  });

  test.each([
    { answer: "Delete", expected: 0 },
    { answer: "Cancel", expected: 1 },
  ])("answering $answer to the deletion leaves $expected contacts", async ({ answer, expected }) => {
    const phone = await openContact("ContactDetail", maya);

    await pressButton("Delete contact");
    await pressButton(answer);

    expect(await phone.contacts.getContacts()).toHaveLength(expected);
  });

  test("a contact that no longer exists leads to the list", async () => {
    await renderApp({ contacts: [maya], route: "ContactDetail", params: { contactId: "deleted" } });

    await pressButton("See all contacts");

    expect(await screen.findByText(maya.name)).toBeVisible();
  });

  test("a shared card leaves out the private note", async () => {
    const phone = await openContact("ContactDetail", { ...maya, details: { note: "Owes me lunch" } });

    await pressButton("Share contact");

    await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
    expect(phone.files.sharedFiles[0].text).toContain("FN:Maya Alvarez");
    expect(phone.files.sharedFiles[0].text).not.toContain("lunch");
  });
});

describe("speed dial", () => {
  async function holdKey(digit) {
    fireEvent(await screen.findByRole("button", { name: new RegExp(`^${digit}`) }), "longPress");
  }

  test("holding a key calls the contact that was set up from it", async () => {
    const phone = await renderApp({ contacts: [maya] });
    await holdKey("2");
    await pressButton("Set up");
    await pressButton(maya.name);

    await holdKey("2");

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual(["4155550142"]));
  });

  test("deleting a contact clears its key", async () => {
    const { contacts } = (await renderApp({ contacts: [maya] })).runtime;
    await contacts.speedDial.assignKey("2", maya.phones[0].number);

    await act(() => contacts.deleteContact(maya));

    expect(contacts.speedDial.store.getState().numbersByKey).toEqual({});
  });
});

describe("files", () => {
  test("an export imports on another phone", async () => {
    const phone = await renderApp({ contacts: [{ ...jonah, isFavorite: true }, vet], tab: "Contacts" });
    const expected = (await phone.contacts.getContacts()).map(({ id, ...fields }) => fields);
    await pressButton("More contact options");
    await pressButton(/Export contacts/);
    await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
    await act(async () => phone.contacts.setContacts([]));
    phone.files.nextPick.file = createPickedFile(phone.files.sharedFiles[0].text);

    await phone.navigateTo("ContactImport");
    await pressButton("Choose a file");
    await pressButton("Add 2 contacts");

    expect(await screen.findByText("2 contacts added")).toBeVisible();
    expect(await phone.contacts.getContacts()).toMatchObject(expected);
  });

  test("a contact with an unreadable photo is imported without it", async () => {
    const phone = await renderApp({ route: "ContactImport" });
    jest.spyOn(phone.contacts, "createContact").mockRejectedValueOnce(new Error("not an image"));
    phone.files.nextPick.file = createPickedFile("BEGIN:VCARD\nFN:Ada\nPHOTO;ENCODING=b:AAAA\nEND:VCARD");

    await pressButton("Choose a file");
    await pressButton("Add 1 contact");

    expect(await screen.findByText("Added without a photo")).toBeVisible();
    expect(await phone.contacts.getContacts()).toMatchObject([{ name: "Ada", photoUri: null }]);
  });
});
