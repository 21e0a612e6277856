import { addDays } from "date-fns";
import { describe, expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { startMediaServer, uploadAudio } from "../media/support";
import { createBackground, createTheme, putTheme, uploadBackground } from "./support";

async function startWithUser() {
  const server = await startMediaServer();
  return { ...server, user: await server.createUser() };
}

async function listThemes(user) {
  return (await user.client.get("/themes").expect(200)).body.items;
}

test("lists a saved theme with a background that its owner can read", async () => {
  const { user } = await startWithUser();
  await createTheme(user, { name: "Lake" });

  const [theme] = await listThemes(user);

  expect(theme).toMatchObject({ name: "Lake", ownerId: user.id, builtIn: false, scrimOpacity: 0.3 });
  await user.client.get(theme.backgroundUrl).expect(200).expect("Content-Type", "image/jpeg");
});

test("hides the themes of a recycled number's earlier holder", async () => {
  const { user, database, dependencies } = await startWithUser();
  await createTheme(user);

  await database.update(users).set({ numberHeldSince: addDays(dependencies.getCurrentTime(), 1) });

  expect(await listThemes(user)).toEqual([]);
});

test("refuses a guest", async () => {
  const { guest } = await startWithUser();

  await guest.get("/themes").expect(401);
});

test("changes the theme when its id is saved again", async () => {
  const { user } = await startWithUser();
  const { id, mediaId } = await createTheme(user);

  await putTheme(user, { mediaId, name: "Sea", buttonStyle: "square" }, id).expect(200);

  expect(await listThemes(user)).toMatchObject([{ id, name: "Sea", buttonStyle: "square" }]);
});

test("deletes a replaced background", async () => {
  const { user, runQueuedJobs, listStoredFiles } = await startWithUser();
  const { id } = await createTheme(user);
  const mediaId = await uploadBackground(user);

  await putTheme(user, { mediaId }, id).expect(200);
  await runQueuedJobs();

  expect(await listStoredFiles()).toEqual([mediaId]);
});

test("deletes a theme with its background", async () => {
  const { user, runQueuedJobs, listStoredFiles } = await startWithUser();
  const { id } = await createTheme(user);

  await user.client.delete(`/themes/${id}`).expect(204);
  await runQueuedJobs();

  expect([await listThemes(user), await listStoredFiles()]).toEqual([[], []]);
});

test("refuses the 31st theme", async () => {
  const { user } = await startWithUser();
  const mediaId = await uploadBackground(user);

  const responses = await Promise.all(Array.from({ length: 31 }, () => putTheme(user, { mediaId })));

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(["too_many_themes"]);
});

test.each([
  { name: " " },
  { name: "x".repeat(31) },
  { textColor: "white" },
  { buttonStyle: "oval" },
  { scrimOpacity: 2 },
])("refuses %o", async (fields) => {
  const { user } = await startWithUser();

  const { body } = await putTheme(user, { mediaId: await uploadBackground(user), ...fields }).expect(400);

  expect(body.detail).toContain(Object.keys(fields)[0]);
});

describe("the background", () => {
  const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>37,47N</GPSLatitude></x:xmpmeta>';

  test.each([
    { fault: "is landscape", image: createBackground(1920, 1080), expected: /1080 × 1920/ },
    { fault: "is rotated", image: createBackground().withMetadata({ orientation: 3 }), expected: /upright/ },
    {
      fault: "has an EXIF position",
      image: createBackground().withExif({ IFD3: { GPSLatitude: "37/1 47/1 0/1" } }),
      expected: /location/,
    },
    { fault: "has an XMP position", image: createBackground().withXmp(GPS_XMP), expected: /location/ },
  ])("is refused when it $fault", async ({ image, expected }) => {
    const { user } = await startWithUser();

    const { body } = await putTheme(user, { mediaId: await uploadBackground(user, image) }).expect(422);

    expect(body.detail).toMatch(expected);
  });

  test("is accepted with EXIF data that holds no position", async () => {
    const { user } = await startWithUser();
    const mediaId = await uploadBackground(
      user,
      createBackground().withExif({ IFD0: { Software: "Encoder" } }),
    );

    await putTheme(user, { mediaId }).expect(200);
  });

  test("is refused when it is audio", async () => {
    const { user } = await startWithUser();

    await putTheme(user, { mediaId: (await uploadAudio(user)).id }).expect(422);
  });

  test("is refused when another user uploaded it", async () => {
    const { user, createUser } = await startWithUser();

    await putTheme(user, { mediaId: await uploadBackground(await createUser()) }).expect(404);
  });
});

describe("another user", () => {
  test("does not see the theme", async () => {
    const { user, createUser } = await startWithUser();
    await createTheme(user);

    expect(await listThemes(await createUser())).toEqual([]);
  });

  test("can neither replace nor delete the theme", async () => {
    const { user, createUser } = await startWithUser();
    const theme = await createTheme(user);
    const otherUser = await createUser();

    await putTheme(otherUser, { mediaId: await uploadBackground(otherUser) }, theme.id).expect(404);
    await otherUser.client.delete(`/themes/${theme.id}`).expect(204);

    expect(await listThemes(user)).toEqual([theme]);
  });
});
