import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

async function openToday(openPhone, options = {}) {
  const phone = await openPhone(options);
  await phone.openTab("Today");
  return phone;
}

/** Options that make the phone receive `GET /today` as `changeBody` leaves it. */
function changeToday(changeBody) {
  async function handleRoute(route) {
    const response = await route.fetch();
    const json = await response.json();
    changeBody(json);
    await route.fulfill({ response, json });
  }
  return { preparePage: (page) => page.route("**/today*", handleRoute) };
}

test("today", async ({ openPhone }) => {
  const phone = await openToday(
    openPhone,
    changeToday(({ cards }) => (cards[0].payload.current.isDay = true)),
  );
  await expect(phone.getByText("Slow Morning")).toBeVisible();
  await captureScreen(phone, "today");
  await phone.pressButton("7-day forecast");
  await captureScreen(phone, "today-forecast");
  await phone.pressButton("7-day forecast");
  await phone.setNetworkType("none");
  await captureScreen(phone, "today-offline");
});

test("today with rain and reminders", async ({ openPhone }) => {
  const phone = await openToday(
    openPhone,
    changeToday(({ cards }) => Object.assign(cards[0].payload.current, { isDay: true, condition: "rain" })),
  );
  const callId = await phone.ringFrom("+14155550142");
  await phone.evaluateOnPhone(({ fakes }, id) => fakes.telephony.simulateRemoteHangUp(id), callId);
  await expect(phone.page.getByRole("button", { name: "Call Maya Alvarez" })).toBeVisible();
  await captureScreen(phone, "today-reminders");
});

test("music and video", async ({ openPhone }) => {
  const phone = await openToday(
    openPhone,
    changeToday(({ cards }) => (cards[0].payload.current.isDay = false)),
  );
  await phone.pressButton("Play Slow Morning");
  await captureScreen(phone, "today-night-playing");
  await phone.pressButton("More headlines");
  await captureScreen(phone, "today-headlines");
  await phone.page.getByRole("button", { name: /^Open player/ }).click();
  await captureScreen(phone, "today-player");
  await phone.pressButton("Close");
  await phone.pressButton("Watch Northern Lights");
  await captureScreen(phone, "today-video");
});

test("media that does not load", async ({ openPhone }) => {
  const phone = await openToday(openPhone, {
    preparePage: (page) => page.route("**/media/*.{webp,mp4}", (route) => route.abort()),
  });
  await phone.pressButton("Watch Northern Lights");
  await expect(phone.getByText("This video won’t play")).toBeVisible();
  await captureScreen(phone, "today-video-failed");
  await phone.pressButton("Back");
  await captureScreen(phone, "today-no-pictures");
});

const STATES = [
  {
    name: "today-no-location",
    text: "See your local weather",
    options: { permissions: { location: "denied" } },
  },
  {
    name: "today-no-weather",
    text: "No weather right now",
    options: changeToday(({ cards }) => cards.shift()),
  },
  {
    name: "today-empty",
    text: "Nothing new today",
    options: {
      hasSampleData: false,
      ...changeToday((body) => Object.assign(body, { cards: [], hasWeatherSource: false })),
    },
  },
  {
    name: "today-error",
    text: "Can’t reach Ringwell",
    options: { preparePage: (page) => page.route("**/today*", (route) => route.abort()) },
  },
  {
    name: "today-loading",
    text: "Today",
    options: { preparePage: (page) => page.route("**/today*", () => {}) },
  },
];

for (const { name, text, options } of STATES) {
  test(name, async ({ openPhone }) => {
    const phone = await openToday(openPhone, options);
    await expect(phone.getByText(text).first()).toBeVisible();
    await captureScreen(phone, name);
  });
}
