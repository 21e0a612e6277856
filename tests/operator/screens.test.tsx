import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";
import { renderApp } from "@/tests/support/render-app";

import { addOperatorRoutes, createSubscriber, RATE_PLAN } from "./support";

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const pressSwitch = async (name) => userEvent.press(await screen.findByRole("switch", { name }));

function openServices(user, options = {}) {
  return renderApp({ route: "OperatorServices", user, prepare: addOperatorRoutes, ...options });
}

describe("verification", () => {
  async function openOnMobileData() {
    const phone = await openServices(true);
    phone.api.setHandler("POST /operator/verification/code", () => undefined);
    phone.api.setHandler(
      "POST /operator/verification",
      phone.api.requireUser((user, { body }) =>
        body.code === "123456" ? { ...user, ...createSubscriber(180) } : createProblem(400, "invalid_code"),
      ),
    );
    await act(async () => phone.network.setNetworkType("cellular"));
    return phone;
  }

  async function submitCode(code) {
    await pressButton("Text me a code");
    await userEvent.paste(await screen.findByLabelText("Verification code"), code);
    await pressButton("Verify");
  }

  test("asks a guest to sign in", async () => {
    await openServices(null);

    expect(await screen.findByText("Sign in to continue")).toBeVisible();
  });

  test.each([
    { state: "unverified", user: true, expected: "Verify your subscription" },
    { state: "expired", user: createSubscriber(-1), expected: "Your verification has expired" },
    {
      state: "expired while offline",
      user: { ...createSubscriber(-1), isSubscriber: true },
      expected: "Your verification has expired",
    },
  ])("hides the services from a user who is $state", async ({ user, expected }) => {
    await openServices(user);

    expect(await screen.findByText(expected)).toBeVisible();
    expect(screen.queryByText(/^(Roaming calls|Home Wi-Fi calling|Your plan)$/)).toBeNull();
  });

  test("is refused on Wi-Fi without a request", async () => {
    const { api } = await openServices(true);

    await pressButton("Text me a code");

    expect(await screen.findByText("Turn on mobile data to verify")).toBeVisible();
    expect(api.requests.filter(({ target }) => target.includes("/operator"))).toEqual([]);
  });

  test.each([
    { code: "mobile_data_required", expected: "Turn on mobile data to verify" },
    { code: "not_subscriber", expected: /isn’t on our network/ },
  ])("explains the server's refusal $code", async ({ code, expected }) => {
    const { api } = await openOnMobileData();
    api.setHandler("POST /operator/verification/code", () => createProblem(403, code));

    await pressButton("Text me a code");

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test("clears the refusal once the phone is on mobile data", async () => {
    const { network } = await openServices(true);
    await pressButton("Text me a code");
    await screen.findByText("Turn on mobile data to verify");

    await act(async () => network.setNetworkType("cellular"));

    await waitFor(() => expect(screen.queryByText("Turn on mobile data to verify")).toBeNull());
  });

  test("explains a wrong code", async () => {
    await openOnMobileData();

    await submitCode("000000");

    expect(await screen.findByText("That code is wrong or has expired.")).toBeVisible();
  });

  test("reveals the services after the right code", async () => {
    await openOnMobileData();

    await submitCode("123456");

    expect(await screen.findByText("Unlimited Plus")).toBeVisible();
  });
});

describe("a subscriber's services", () => {
  test.each([
    { hasFreeDomesticCalls: true, expected: /free and unlimited on your plan/ },
    { hasFreeDomesticCalls: false, expected: /aren’t free on your plan/ },
  ])(
    "say whether roaming calls home are free ($hasFreeDomesticCalls)",
    async ({ hasFreeDomesticCalls, expected }) => {
      const prepare = ({ api }) =>
        api.setHandler("GET /operator/plan", () => ({ ...RATE_PLAN, hasFreeDomesticCalls }));

      await openServices(createSubscriber(), { prepare });

      expect(await screen.findByText(expected)).toBeVisible();
    },
  );

  test("load the plan again after a failure", async () => {
    const { api } = await openServices(createSubscriber(), { prepare: () => {} });
    await screen.findByText("Your plan didn’t load");
    addOperatorRoutes({ api });

    await pressButton("Try again");

    expect(await screen.findByText("18.4 of 50 GB")).toBeVisible();
  });

  test("use Wi-Fi once the home network is set up", async () => {
    await openServices(createSubscriber());

    await pressSwitch("Home Wi-Fi calling");
    await screen.findByText("Maple Street");
    await pressButton("This is my home");

    expect(await screen.findByText("Calls use Wi-Fi")).toBeVisible();
  });

  test("cannot save a home away from Wi-Fi", async () => {
    const { network } = await openServices(createSubscriber(), { route: "HomeWifi" });
    await screen.findByText("Maple Street");

    await act(async () => network.setNetworkType("cellular"));

    expect(screen.getByRole("button", { name: "This is my home" })).toBeDisabled();
  });

  test("need location access to set up a home", async () => {
    await openServices(createSubscriber(), { route: "HomeWifi", permissions: { location: "blocked" } });

    expect(await screen.findByText("Permission needed")).toBeVisible();
  });

  test("say that roaming calls need the microphone", async () => {
    await openServices(createSubscriber(), { permissions: { microphone: "blocked" } });

    await pressSwitch("Roaming calls");

    expect(await screen.findByText("Allow the microphone to call over Wi-Fi")).toBeVisible();
  });

  test("ask for a battery exemption until it is given", async () => {
    await openServices(createSubscriber());
    await pressSwitch("Ring when Ringwell is closed");

    await pressButton("Allow");

    await waitFor(() => expect(screen.queryByText("Calls may not ring")).toBeNull());
  });
});

describe("the reminder on the account screen", () => {
  test("opens Operator services", async () => {
    await renderApp({ route: "Account", user: createSubscriber(9), prepare: addOperatorRoutes });

    await pressButton("Verify");

    expect(await screen.findByRole("button", { name: "Verify again" })).toBeVisible();
  });

  test("can be dismissed", async () => {
    await renderApp({ route: "Account", user: createSubscriber(9) });

    await pressButton("Dismiss reminder");

    expect(screen.queryByText(/verification expires/)).toBeNull();
  });
});
