import { expect } from "./fixtures";
import { captureScreen, captureWithText } from "./screenshots";

/**
 * Waits for the active query whose key contains `keyPart` to settle, then discards its data and sets `status`.
 * A read of the phone's database has no request that a test could hold or refuse.
 */
async function setQueryStatus({ page }, keyPart, status) {
  const query = await page.waitForFunction(
    (part) =>
      globalThis.ringwell.runtime.queryClient
        .getQueryCache()
        .findAll({ type: "active", fetchStatus: "idle" })
        .find(({ queryKey }) => queryKey.includes(part)),
    keyPart,
  );
  await query.evaluate((settledQuery, newStatus) => {
    const error = newStatus === "error" ? new Error("The database is unreadable") : null;
    settledQuery.setState({ data: undefined, status: newStatus, error });
  }, status);
}

/** Captures the screen once it shows a skeleton. */
export async function captureSkeleton(phone, name) {
  await expect(phone.page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureScreen(phone, name);
}

export async function captureQueryLoading(phone, keyPart, name) {
  await setQueryStatus(phone, keyPart, "pending");
  await captureSkeleton(phone, name);
}

export async function captureQueryError(phone, keyPart, name) {
  await setQueryStatus(phone, keyPart, "error");
  await captureWithText(phone, "That didn’t load", name);
}
