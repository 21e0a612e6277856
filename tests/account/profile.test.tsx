import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

function serveAccount({ api }) {
  api.setHandler(
    "PATCH /me",
    api.requireUser((user, { body }) => ({ ...user, ...body })),
  );
}

async function openProfile() {
  const phone = await renderApp({ route: "Profile", user: true, prepare: serveAccount });
  return { ...phone, getUser: () => phone.runtime.session.store.getState().user };
}

async function typeName(name) {
  await pressButton(/Display name/);
  await typeText("Display name", name);
}

test("saves the display name", async () => {
  const { getUser } = await openProfile();

  await typeName(" Mina Reyes ");
  await pressButton("Save");

  await waitFor(() => expect(getUser().displayName).toBe("Mina Reyes"));
});

test("keeps the typed name when the save fails", async () => {
  const { api } = await openProfile();
  api.setReachable(false);

  await typeName("Mina");
  await pressButton("Save");

  expect(await screen.findByText("Can’t reach Ringwell. Try again.")).toBeVisible();
  expect(screen.getByDisplayValue("Mina")).toBeVisible();
});

test("signs out after a confirmation", async () => {
  const { getUser } = await openProfile();

  await pressButton("Sign out");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)));

  await waitFor(() => expect(getUser()).toBeNull());
});

test("offers the export in the share sheet", async () => {
  const { files } = await openProfile();

  await pressButton(/Export my data/);

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ mimeType: "application/zip" }]));
});

test("removes the export from the phone on sign-out", async () => {
  const { fileDownloader, runtime } = await openProfile();
  await pressButton(/Export my data/);
  await waitFor(() => expect(fileDownloader.fileNames.size).toBe(1));

  await act(() => runtime.session.signOut());

  expect(fileDownloader.fileNames.size).toBe(0);
});

test("signs out once the account is deleted", async () => {
  const { getUser } = await openProfile();

  await pressButton("Delete account");
  await pressButton("Delete my account");

  expect(await screen.findByText("Your account is deleted")).toBeVisible();
  expect(getUser()).toBeNull();
});

test("confirms a deletion whose first response was lost", async () => {
  const { api, getUser } = await openProfile();
  await pressButton("Delete account");
  api.deleteUser(getUser());

  await pressButton("Delete my account");

  expect(await screen.findByText("Your account is deleted")).toBeVisible();
});

test("stays signed in, and says so, when the deletion fails", async () => {
  const { api, getUser } = await openProfile();
  api.setReachable(false);

  await pressButton("Delete account");
  await pressButton("Delete my account");

  expect(await screen.findByText("Can’t reach Ringwell. Try again.")).toBeVisible();
  expect(getUser()).not.toBeNull();
});
