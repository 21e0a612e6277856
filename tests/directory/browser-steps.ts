import { expect } from "../support/browser/fixtures";

/** Types `text` into the directory's search field, and waits for the server's answer. */
export async function searchDirectory({ page }, text) {
  await Promise.all([
    page.waitForResponse((response) => new URL(response.url()).searchParams.get("q") === text),
    page.getByRole("searchbox", { name: "Search businesses" }).fill(text),
  ]);
}

export async function openBusiness(phone, name) {
  await phone.openTab("Directory");
  await searchDirectory(phone, name);
  await phone.page
    .getByRole("button", { name: `${name}, ` })
    .first()
    .click();
  await expect(phone.page.getByRole("heading", { name })).toBeVisible();
}

export function movePhone(phone, position) {
  return phone.evaluateOnPhone(
    ({ fakes }, nextPosition) => fakes.location.setPosition(nextPosition),
    position,
  );
}

/** Waits until a map is on screen and every tile has loaded. */
export function waitForMap({ page }) {
  return page.waitForFunction(() => {
    const tiles = [...document.querySelectorAll("img[src*='/tiles/']")].filter((tile) =>
      tile.checkVisibility(),
    );
    return tiles.length > 0 && tiles.every((tile) => tile.complete && tile.naturalWidth > 0);
  });
}

/** Replaces the server's answers to `path`. `handleRoute` is a Playwright route handler. */
export function interceptPath({ page }, path, handleRoute) {
  return page.route((url) => url.pathname === path, handleRoute);
}

/** Answers `path` with one page of `items`. */
export function serveItems(phone, path, items) {
  return interceptPath(phone, path, (route) => route.fulfill({ json: { items, nextCursor: null } }));
}
