import { signOutDeletedAccount } from "@/lib/session/deleted-account";

import { startTestPhone } from "../support/test-phone";

const REPORT = { number: "+12025550143", category: "scam", note: "Asked for my PIN" };

test("removes the user's reports from the phone", async () => {
  const { runtime } = await startTestPhone({ user: true });
  await runtime.reports.reportNumber(REPORT);

  await signOutDeletedAccount(runtime);

  expect(runtime.reports.store.getState().reports).toEqual([]);
});

test("removes the reports that the user made as a guest", async () => {
  const { runtime, api } = await startTestPhone();
  await runtime.reports.reportNumber(REPORT);
  await runtime.session.saveCredentials(api.createCredentials());

  await signOutDeletedAccount(runtime);

  expect(runtime.reports.store.getState().reports).toEqual([]);
});

test("keeps the reports of another user of the phone", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  await runtime.reports.reportNumber(REPORT);
  await runtime.session.signOut();
  await runtime.session.saveCredentials(api.createCredentials());

  await signOutDeletedAccount(runtime);

  expect(runtime.reports.store.getState().reports).toMatchObject([REPORT]);
});
