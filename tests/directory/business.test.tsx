import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { DENTIST, renderDirectory } from "./support";

async function renderBusiness(options = {}) {
  const phone = await renderDirectory({ route: "Business", params: { businessId: DENTIST.id }, ...options });
  await screen.findByRole("heading", { name: DENTIST.name });
  return phone;
}

test("calls the business", async () => {
  const { telephony } = await renderBusiness();
  const placeCall = jest.spyOn(telephony, "placeCall").mockResolvedValue(undefined);

  fireEvent.press(screen.getByRole("button", { name: "Call" }));

  await waitFor(() => expect(placeCall).toHaveBeenCalledWith(DENTIST.number));
});

test("shows a verified business that is also reported as possibly spoofed", async () => {
  await renderBusiness({ prepare: ({ api }) => api.addReports(DENTIST.number, "scam", 3) });

  expect(await screen.findByText(/Possibly spoofed/)).toBeVisible();
  expect(screen.getByText("Verified")).toBeVisible();
});

test("opens from the phone's own copy while the server is unreachable", async () => {
  const { runtime, navigateTo } = await renderDirectory({ prepare: ({ api }) => api.setReachable(false) });
  await runtime.directory.recentBusinesses.addBusiness(DENTIST);

  await navigateTo("Business", { businessId: DENTIST.id });

  expect(await screen.findByText(DENTIST.address)).toBeVisible();
});

test("says so when the open business is removed", async () => {
  const { api } = await renderBusiness();

  api.setHandler("GET /businesses/{id}", () => createProblem(404, "business_not_found"));
  act(() => api.sendEvent({ type: "business.removed", data: { id: DENTIST.id } }));

  expect(await screen.findByText("No longer listed")).toBeVisible();
});

test("lets a moderator remove the verified mark", async () => {
  const { api } = await renderBusiness({ user: { role: "moderator" } });
  api.setHandler("PUT /businesses/{id}/verification", ({ body }) => {
    api.setHandler("GET /businesses/{id}", () => ({ ...DENTIST, ...body }));
    return { ...DENTIST, ...body };
  });

  fireEvent.press(screen.getByRole("switch", { name: "Verified" }));

  expect(await screen.findByRole("switch", { name: "Verified", checked: false })).toBeVisible();
});

test("hides the verified switch from other users", async () => {
  await renderBusiness({ user: true });

  expect(screen.queryByRole("switch")).toBeNull();
});
