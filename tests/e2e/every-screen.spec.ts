import { OPTIONAL_PERMISSIONS, REQUIRED_PERMISSIONS } from "../../lib/onboarding/steps";
import { DEV_MODERATOR_NUMBER } from "../../server/dev/logins";
import { expect, test } from "../support/browser/fixtures";
import { openWifiPhone } from "../support/browser/operator";
import {
  expectEveryScreenToOpen,
  PARAMETERIZED_ROUTE_NAMES,
  PARAMETERLESS_ROUTE_NAMES,
} from "../support/browser/routes";

test.describe.configure({ mode: "parallel" });

test("the route lists name every route of the navigator", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Keypad");

  const routeNames = await phone.evaluateOnPhone(
    ({ navigationRef }) => navigationRef.getRootState().routeNames,
  );

  expect(routeNames.toSorted()).toEqual(
    ["Tabs", ...PARAMETERLESS_ROUTE_NAMES, ...PARAMETERIZED_ROUTE_NAMES].toSorted(),
  );
});

test("every screen opens for a guest with no data", async ({ openPhone }) => {
  await expectEveryScreenToOpen(await openPhone({ hasSampleData: false }));
});

test("every screen opens for a signed-in user", async ({ openPhone }) => {
  await expectEveryScreenToOpen(await openPhone({ signedInAs: true }));
});

test("every screen opens for a verified subscriber", async ({ openPhone }) => {
  const phone = await openWifiPhone(openPhone);
  await phone.pressButton("Back");

  await expectEveryScreenToOpen(phone);
});

test("every screen opens for a moderator", async ({ openPhone }) => {
  await expectEveryScreenToOpen(await openPhone({ signedInAs: DEV_MODERATOR_NUMBER }));
});

test("every screen opens offline", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.setNetworkType("none");

  await expectEveryScreenToOpen(phone);
});

test("every screen opens on iOS", async ({ openPhone }) => {
  await expectEveryScreenToOpen(await openPhone({ signedInAs: true, platform: "ios" }));
});

for (const permissionName of ["dialerRole", ...OPTIONAL_PERMISSIONS]) {
  test(`every screen opens with ${permissionName} denied`, async ({ openPhone }) => {
    const permissions = { [permissionName]: "denied" };

    await expectEveryScreenToOpen(await openPhone({ signedInAs: true, permissions }));
  });
}

for (const permissionName of REQUIRED_PERMISSIONS) {
  test(`the blocking screen replaces the tabs with ${permissionName} denied`, async ({ openPhone }) => {
    const { page } = await openPhone({ permissions: { [permissionName]: "denied" } });

    await expect(page.getByRole("button", { name: "Open system settings" })).toBeVisible();
    await expect(page.getByRole("tab")).toHaveCount(0);
  });
}
