import { describe, expect, test, vi } from "vitest";

import { DEV_CODE } from "../../dev/logins";
import { DEV_NON_SUBSCRIBER_NUMBER } from "../../dev/operator/numbers";
import { startTestServer } from "../support/test-server";

async function startWithUser({ columns = {}, ...options } = {}) {
  const server = await startTestServer(options);
  const user = await server.createUser(columns);
  return {
    ...server,
    user,
    requestCode: () => user.client.post("/operator/verification/code"),
    submitCode: (code = DEV_CODE) => user.client.post("/operator/verification").send({ code }),
  };
}

describe("requesting a code", () => {
  test("sends it to the user's own number", async () => {
    const { requestCode, sentMessages, user } = await startWithUser();

    await requestCode().expect(204);

    expect(sentMessages).toEqual([{ number: user.authSubject, text: expect.stringContaining(DEV_CODE) }]);
  });

  test("needs a signed-in user", async () => {
    const { guest } = await startTestServer();

    expect((await guest.post("/operator/verification/code")).status).toBe(401);
  });

  test("sends nothing to another operator's number", async () => {
    const columns = { authSubject: DEV_NON_SUBSCRIBER_NUMBER };
    const { requestCode, sentMessages } = await startWithUser({ columns });

    expect((await requestCode()).body).toMatchObject({ status: 403, code: "not_subscriber" });
    expect(sentMessages).toEqual([]);
  });

  test("is refused when the request is not from the number's mobile data session", async () => {
    const { requestCode, dependencies, user } = await startWithUser();
    const sessionCheck = vi
      .spyOn(dependencies.operatorGateway, "hasMobileDataSession")
      .mockResolvedValue(false);

    expect((await requestCode()).body).toMatchObject({ status: 403, code: "mobile_data_required" });
    expect(sessionCheck).toHaveBeenCalledWith(user.authSubject, "127.0.0.1");
  });

  test("gives the operator an IPv4-mapped address in IPv4 form", async () => {
    const { requestCode, dependencies, user } = await startWithUser({
      environment: { TRUSTED_PROXY_COUNT: "1" },
    });
    const sessionCheck = vi.spyOn(dependencies.operatorGateway, "hasMobileDataSession");

    await requestCode().set("X-Forwarded-For", "::ffff:192.0.2.7");

    expect(sessionCheck).toHaveBeenCalledWith(user.authSubject, "192.0.2.7");
  });

  test("reports an operator failure as unavailable", async () => {
    const { requestCode, dependencies } = await startWithUser({ environment: { LOG_LEVEL: "silent" } });
    vi.spyOn(dependencies.operatorGateway, "findRatePlan").mockRejectedValue(new Error("timeout"));

    expect((await requestCode()).body).toMatchObject({ status: 503, code: "operator_unavailable" });
  });

  test("serves the user's other requests while the operator hangs", async () => {
    const { requestCode, user, dependencies } = await startWithUser({ environment: { LOG_LEVEL: "silent" } });
    let failOperatorRequest;
    vi.spyOn(dependencies.operatorGateway, "findRatePlan").mockImplementation(
      () => new Promise((_resolve, reject) => (failOperatorRequest = reject)),
    );
    const hungRequest = requestCode().then((response) => response);
    await vi.waitUntil(() => failOperatorRequest, { timeout: 15_000 });

    const { status } = await user.client.get("/me");

    failOperatorRequest(new Error("timeout"));
    await hungRequest;
    expect(status).toBe(200);
  });

  test("reports a server without an operator connection", async () => {
    const { requestCode } = await startWithUser({ operatorGateway: undefined });

    expect((await requestCode()).body).toMatchObject({ status: 503, code: "operator_not_configured" });
  });
});

describe("submitting a code", () => {
  test("makes the user a subscriber for 180 days", async () => {
    const { requestCode, submitCode } = await startWithUser({ startTime: new Date("2027-04-10T12:00:00Z") });
    await requestCode();

    const { body } = await submitCode().expect(200);

    expect(body).toMatchObject({ isSubscriber: true, subscriberExpiresAt: "2027-10-07T12:00:00.000Z" });
  });

  test("refuses a wrong code", async () => {
    const { requestCode, submitCode, user } = await startWithUser();
    await requestCode();

    expect((await submitCode("000000")).body.code).toBe("invalid_code");
    expect((await user.client.get("/me")).body.isSubscriber).toBe(false);
  });

  test("refuses a sign-in code", async () => {
    const { guest, submitCode, user } = await startWithUser({ columns: { authSubject: "+14155550142" } });
    await guest.post("/auth/code").send({ number: user.authSubject }).expect(204);

    expect((await submitCode()).body.code).toBe("invalid_code");
  });

  test("keeps the code valid after a refusal for lack of mobile data", async () => {
    const { requestCode, submitCode, dependencies } = await startWithUser();
    await requestCode();
    vi.spyOn(dependencies.operatorGateway, "hasMobileDataSession").mockResolvedValueOnce(false);

    expect((await submitCode()).body.code).toBe("mobile_data_required");
    expect((await submitCode()).body.isSubscriber).toBe(true);
  });
});
