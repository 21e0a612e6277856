import { expect, test } from "./fixtures";

const TAB_NAMES = ["Keypad", "Recents", "Contacts", "Directory", "Today"];

/** Routes that have no required parameter. */
export const PARAMETERLESS_ROUTE_NAMES = [
  "About",
  "Account",
  "AllowList",
  "AuditLog",
  "BlockList",
  "BlockListImport",
  "BusinessEdit",
  "CallDirectory",
  "CheckNumber",
  "ContactEdit",
  "ContactImport",
  "HomeWifi",
  "Licenses",
  "Moderation",
  "MyEdits",
  "MyReports",
  "OperatorServices",
  "Permissions",
  "Profile",
  "QuickReplies",
  "Recordings",
  "Settings",
  "SignIn",
  "SpamProtection",
  "SpeedDial",
  "SubscriberCode",
  "ThemeEditor",
  "Themes",
  "VoiceMessages",
];

/** Routes that have a required parameter, which the tests of their areas open. */
export const PARAMETERIZED_ROUTE_NAMES = [
  "AddToContact",
  "Business",
  "Clip",
  "ContactDetail",
  "Conversation",
  "Directions",
  "NumberDetail",
  "Recording",
  "SpeedDialPicker",
  "VideoPreview",
  "VoiceMessageCompose",
];

async function expectScreenToLoad(phone) {
  // A paged list keeps a skeleton below its last row, outside the viewport.
  await expect(phone.page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
  await expect(phone.getByText("This screen couldn’t open")).toHaveCount(0);
}

async function expectTabToOpen(phone, tabName) {
  await phone.openTab(tabName);
  await expect(phone.page.getByRole("tab", { name: tabName, selected: true })).toBeVisible();
  await expectScreenToLoad(phone);
}

async function expectRouteToOpen(phone, routeName) {
  const tabBar = phone.page.getByRole("tab", { name: "Keypad" });
  await phone.navigateTo(routeName, {});
  await expect(tabBar).toBeHidden();
  await expectScreenToLoad(phone);
  await phone.pressButton("Back");
  await expect(tabBar).toBeVisible();
}

/** Opens each parameterless route and each tab, starting at the tabs. Each must finish loading without a crash. */
export async function expectEveryScreenToOpen(phone) {
  for (const name of PARAMETERLESS_ROUTE_NAMES) await test.step(name, () => expectRouteToOpen(phone, name));
  for (const name of TAB_NAMES) await test.step(name, () => expectTabToOpen(phone, name));
}
