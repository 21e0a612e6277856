import { expect, test } from "../support/browser/fixtures";

/** Runs in the page. Metro's development runtime lists each module, and whether it has been evaluated. */
function listLoadedScreens() {
  return [...globalThis.__r.getModules().values()]
    .filter(({ isInitialized }) => isInitialized)
    .flatMap(({ verboseName }) => verboseName?.match(/\bapp\/([\w-]+\/[\w-]+-screen)\.tsx$/)?.[1] ?? []);
}

test("a ringing call loads only its own screen and the error fallbacks", async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.page.getByRole("tab", { name: "Keypad" })).toBeVisible();

  await phone.ringFrom("+12025550173");
  await expect(phone.getByText("Likely scam")).toBeVisible();

  expect((await phone.page.evaluate(listLoadedScreens)).sort()).toEqual([
    "calls/basic-call-screen",
    "calls/incoming-screen",
    "keypad/keypad-screen",
    "roots/failure-screen",
  ]);
});
