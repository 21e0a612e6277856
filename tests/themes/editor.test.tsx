import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { serveThemes } from "./support";

async function openEditorWithPhoto() {
  let themesById;
  const phone = await renderApp({
    route: "Themes",
    user: true,
    prepare: (fakes) => void (themesById = serveThemes(fakes)),
  });
  await pressButton("Create");
  await pressButton("Choose a photo");
  return { ...phone, listStoredThemes: () => [...themesById.values()] };
}

async function saveAs(name) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  await pressButton("Save and apply");
}

async function createLakeTheme() {
  const phone = await openEditorWithPhoto();
  await saveAs("Lake");
  await screen.findByRole("radio", { name: "Lake, in use" });
  return phone;
}

test("asks a guest to sign in", async () => {
  await renderApp({ route: "ThemeEditor", params: {} });

  expect(screen.getByText("Sign in to continue")).toBeVisible();
});

test("opens no photo while the Storage permission is refused", async () => {
  await renderApp({
    route: "ThemeEditor",
    params: {},
    user: true,
    permissions: { storage: "blocked" },
    prepare: serveThemes,
  });

  await pressButton("Choose a photo");

  expect(await screen.findByText("Allow storage to choose a photo.")).toBeVisible();
});

test("saves the chosen text color and button style", async () => {
  const { listStoredThemes } = await openEditorWithPhoto();

  await pressControl("radio", "Navy");
  await pressControl("radio", "Square");
  await saveAs("Lake");

  await waitFor(() =>
    expect(listStoredThemes()).toMatchObject([{ textColor: "#0E2148", buttonStyle: "square" }]),
  );
});

test("darkens a white photo under white text", async () => {
  const { listStoredThemes } = await createLakeTheme();

  expect(listStoredThemes()[0].ringingScrimOpacity).toBeGreaterThan(0.5);
});

test.each([
  { name: " ", expected: "Give your theme a name." },
  { name: "x".repeat(31), expected: "Use at most 30 characters." },
])("refuses a name with: $expected", async ({ name, expected }) => {
  await openEditorWithPhoto();

  await saveAs(name);

  expect(await screen.findByText(expected)).toBeVisible();
});

test("keeps the draft after a failed save, and saves it on the next try", async () => {
  const { api, listStoredThemes } = await openEditorWithPhoto();
  api.setReachable(false);
  await saveAs("Lake");
  await screen.findByText("Can’t reach Ringwell. Try again.");

  api.setReachable(true);
  await pressButton("Save and apply");

  await waitFor(() => expect(listStoredThemes()).toMatchObject([{ name: "Lake" }]));
});

test("asks before it discards a photo", async () => {
  await openEditorWithPhoto();

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeVisible();
});

test("deletes every temporary copy of the photo once the theme is saved", async () => {
  const temporaryUris = new Set(["file:///photo.jpg"]);
  await renderApp({
    route: "Themes",
    user: true,
    prepare(fakes) {
      serveThemes(fakes);
      const { renderJpeg } = fakes.imageEditor;
      fakes.imageEditor.renderJpeg = async (uri, options) => {
        const file = await renderJpeg(uri, options);
        temporaryUris.add(file.uri);
        return file;
      };
      fakes.themeFiles.deleteTemporaryFile = async (uri) => void temporaryUris.delete(uri);
    },
  });
  await pressButton("Create");
  await pressButton("Choose a photo");

  await saveAs("Lake");

  await screen.findByRole("radio", { name: "Lake, in use" });
  await waitFor(() => expect([...temporaryUris]).toEqual([]));
});

test("renames a theme without uploading its picture again", async () => {
  const { fileUploader } = await createLakeTheme();

  await pressButton("Edit Lake");
  await saveAs("Sea");

  expect(await screen.findByRole("radio", { name: "Sea, in use" })).toBeVisible();
  expect(fileUploader.uploads).toHaveLength(1);
});

test("returns to the default theme when the applied one is deleted", async () => {
  await createLakeTheme();

  await pressButton("Edit Lake");
  await pressButton("Delete theme");
  await pressButton("Delete");

  expect(await screen.findByRole("radio", { name: "Aurora, in use" })).toBeVisible();
});

test("removes the user's pictures from the phone on sign-out", async () => {
  const { runtime, themeFiles } = await createLakeTheme();

  await act(() => runtime.session.signOut());

  await waitFor(async () => expect(await themeFiles.listFiles()).toEqual({}));
});

test("applies the user's theme again after the next sign-in", async () => {
  const { runtime } = await createLakeTheme();
  const credentials = runtime.session.store.getState();
  await act(() => runtime.session.signOut());

  await act(() => runtime.session.saveCredentials(credentials));

  expect(await screen.findByRole("radio", { name: "Lake, in use" })).toBeVisible();
});
