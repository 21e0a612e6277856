import { screen, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { createPickedFile } from "../contacts/picked-file";
import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

const getBlockedNumbers = ({ runtime }) => [...runtime.lists.store.getState().blockedNumbers];

async function previewFile(content) {
  const contacts = [createSampleContact("Maya Alvarez", "(415) 555-0142")];
  const phone = await renderApp({ route: "BlockListImport", contacts });
  phone.files.nextPick.file = createPickedFile(content);
  await pressButton("Choose a file");
  return phone;
}

test("blocks nothing until the preview is confirmed", async () => {
  const phone = await previewFile("2025550180\n2025550181");
  expect(await screen.findByText("2 numbers to block")).toBeVisible();
  expect(getBlockedNumbers(phone)).toEqual([]);

  await pressButton("Block 2 numbers");

  await waitFor(() => expect(getBlockedNumbers(phone)).toEqual(["+12025550180", "+12025550181"]));
});

test("a reason lists its skipped rows", async () => {
  await previewFile("2025550180\n4155550142");

  await pressButton(/In your contacts/);

  expect(await screen.findByText("Row 2")).toBeVisible();
});

test("imports another column", async () => {
  const phone = await previewFile("Caller,Call-back\n2025550180,2025550190");

  await pressControl("radio", "Call-back");
  await screen.findByText("(202) 555-0190");
  await pressButton("Block 1 number");

  await waitFor(() => expect(getBlockedNumbers(phone)).toEqual(["+12025550190"]));
});

test("undo removes what the import added", async () => {
  const phone = await previewFile("2025550180");
  await pressButton("Block 1 number");

  await pressButton("Undo");

  await waitFor(() => expect(getBlockedNumbers(phone)).toEqual([]));
});

test("names the cause for a file without numbers", async () => {
  await previewFile("name\nMaya");

  expect(await screen.findByText(/No phone numbers were found/)).toBeVisible();
});

test("refuses a list while the contacts cannot be read", async () => {
  const { files } = await renderApp({
    route: "BlockListImport",
    prepare: ({ contacts }) => void jest.spyOn(contacts, "getContacts").mockRejectedValue(new Error("busy")),
  });
  files.nextPick.file = createPickedFile("4155550142");

  await pressButton("Choose a file");

  expect(await screen.findByText(/Your contacts didn’t load/)).toBeVisible();
});

test("keeps the preview when the user cancels the choice of another file", async () => {
  const { files } = await previewFile("2025550180");
  await screen.findByText("1 number to block");
  files.nextPick.file = null;

  await pressButton("Choose another file");

  expect(screen.getByText("1 number to block")).toBeVisible();
});
