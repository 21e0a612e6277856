import { describe, expect, test } from "vitest";

import { DEV_CODE } from "../../dev/logins";
import { createAuthGateways } from "../../src/auth/gateways";
import { createOneTimeCodes } from "../../src/auth/one-time-codes";
import { oneTimeCodes } from "../../src/auth/tables";
import { expectProblem } from "../support/problems";
import { startTestServer } from "../support/test-server";

const NUMBER = "+12025550190";
const WRONG_CODE = "000000";

async function startSignInServer(options?) {
  const server = await startTestServer(options);
  const requestCode = (number = NUMBER) => server.guest.post("/auth/code").send({ number });
  const verifyCode = (code = DEV_CODE, number = NUMBER) =>
    server.guest.post("/auth/verify").send({ number, code });

  async function signIn(number = NUMBER) {
    await requestCode(number).expect(204);
    return (await verifyCode(DEV_CODE, number).expect(200)).body;
  }
  return { ...server, requestCode, verifyCode, signIn };
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, () => sendRequest()));
}

describe("codes", () => {
  test("are sent by SMS to the number as people write it", async () => {
    const { requestCode, sentMessages } = await startSignInServer();

    await requestCode("(202) 555-0190").expect(204);

    expect(sentMessages).toEqual([{ number: NUMBER, text: expect.stringContaining(DEV_CODE) }]);
  });

  test("are six random digits in production", () => {
    const environment = {
      SMPP_URL: "smpp://127.0.0.1:2775",
      SMPP_SYSTEM_ID: "id",
      SMPP_PASSWORD: "password",
    };
    const codes = Array.from({ length: 200 }, createAuthGateways(environment).generateCode);

    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(new Set(codes).size).toBeGreaterThan(190);
  });

  test("are stored without the code or the number", async () => {
    const { requestCode, database } = await startSignInServer();
    await requestCode();

    const rows = await database.select().from(oneTimeCodes);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${DEV_CODE}|2025550190`));
  });

  test.each([
    { number: "911", expected: "invalid_number" },
    { number: "not a number", expected: "invalid_number" },
    { number: "+447400123456", expected: "unsupported_number" },
    { number: "+18765550190", expected: "unsupported_number" },
    { number: "+19005550190", expected: "unsupported_number" },
  ])("are not sent to $number", async ({ number, expected }) => {
    const { requestCode, sentMessages } = await startSignInServer();

    expectProblem(await requestCode(number), 400, expected);
    expect(sentMessages).toEqual([]);
  });

  test("are sent to the other regions of SMS_REGIONS", async () => {
    const { requestCode } = await startSignInServer({ environment: { SMS_REGIONS: "US, GB" } });

    expect((await requestCode("+447400123456")).status).toBe(204);
  });

  test.each([
    { elapsed: { minutes: 9, seconds: 59 }, expected: 200 },
    { elapsed: { minutes: 10 }, expected: 400 },
  ])("get status $expected after $elapsed", async ({ elapsed, expected }) => {
    const { requestCode, verifyCode, advanceTime } = await startSignInServer();
    await requestCode();
    advanceTime(elapsed);

    expect((await verifyCode()).status).toBe(expected);
  });

  test("work once, also under concurrent requests", async () => {
    const { requestCode, verifyCode } = await startSignInServer();
    await requestCode();

    const responses = await repeatRequest(4, verifyCode);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test.each([
    { wrongCount: 4, expected: 200 },
    { wrongCount: 5, expected: 400 },
  ])("get status $expected after $wrongCount wrong attempts", async ({ wrongCount, expected }) => {
    const { requestCode, verifyCode } = await startSignInServer();
    await requestCode();
    await repeatRequest(wrongCount, () => verifyCode(WRONG_CODE));

    expect((await verifyCode()).status).toBe(expected);
  });

  test("replace the earlier code", async () => {
    const codes = ["222222", "111111"];
    const { requestCode, verifyCode } = await startSignInServer({ generateCode: () => codes.pop() });
    await requestCode();
    await requestCode();

    expectProblem(await verifyCode("111111"), 400, "invalid_code");
    expect((await verifyCode("222222")).status).toBe(200);
  });

  test("do not work for another number", async () => {
    const { requestCode, verifyCode } = await startSignInServer();
    await requestCode();

    expectProblem(await verifyCode(DEV_CODE, "+12025550191"), 400, "invalid_code");
  });

  test("do not work for another purpose", async () => {
    const { dependencies, verifyCode } = await startSignInServer();
    await createOneTimeCodes(dependencies, { purpose: "other", formatMessage: String }).issueCode(NUMBER);

    expectProblem(await verifyCode(), 400, "invalid_code");
  });
});

describe("rate limits", () => {
  test("refuse a number's sixth code in an hour", async () => {
    const { requestCode } = await startSignInServer();
    await repeatRequest(5, () => requestCode().expect(204));

    const response = await requestCode();

    expectProblem(response, 429, "rate_limited");
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  test("start again when the holder signs in", async () => {
    const { requestCode, signIn } = await startSignInServer();
    await repeatRequest(4, requestCode);
    await signIn();

    expect((await requestCode()).status).toBe(204);
  });

  test("refuse codes past the limit of an IP address, whatever it claims to forward", async () => {
    const { requestCode } = await startSignInServer({ environment: { CODES_PER_ADDRESS_PER_HOUR: "1" } });
    await requestCode("+12025550191").expect(204);

    expectProblem(await requestCode().set("X-Forwarded-For", "192.0.2.1"), 429, "rate_limited");
  });

  test("count each client of a trusted proxy apart", async () => {
    const environment = { CODES_PER_ADDRESS_PER_HOUR: "1", TRUSTED_PROXY_COUNT: "1" };
    const { requestCode } = await startSignInServer({ environment });
    await requestCode("+12025550191").set("X-Forwarded-For", "192.0.2.1").expect(204);

    expect((await requestCode().set("X-Forwarded-For", "192.0.2.2")).status).toBe(204);
  });

  test("count the addresses of one IPv6 /64 network together", async () => {
    const environment = { CODES_PER_ADDRESS_PER_HOUR: "1", TRUSTED_PROXY_COUNT: "1" };
    const { requestCode } = await startSignInServer({ environment });
    await requestCode("+12025550191").set("X-Forwarded-For", "2001:db8:0:1::1").expect(204);

    expectProblem(await requestCode().set("X-Forwarded-For", "2001:db8:0:1::2"), 429, "rate_limited");
  });

  test("let many subscribers sign in from one carrier address by default", async () => {
    const environment = { CODES_PER_ADDRESS_PER_HOUR: "", REQUESTS_PER_ADDRESS_PER_MINUTE: "" };
    const { requestCode, sentMessages } = await startSignInServer({ environment });

    await Promise.all(Array.from({ length: 100 }, (_, index) => requestCode(`+${12025550100 + index}`)));

    expect(sentMessages).toHaveLength(100);
  });
});

describe("accounts", () => {
  test("are created at the first sign-in, with a working token", async () => {
    const { signIn, guest } = await startSignInServer();

    const { token, user } = await signIn();

    expect(user).toMatchObject({ authSubject: NUMBER, role: "user", isSubscriber: false });
    expect((await guest.get("/me").auth(token, { type: "bearer" })).body).toEqual(user);
  });

  test.each([
    { days: 89, expected: { role: "moderator", isSubscriber: true, displayName: "Dana" } },
    { days: 90, expected: { role: "user", isSubscriber: false, displayName: "" } },
  ])("have the role $expected.role after $days inactive days", async ({ days, expected }) => {
    const { createUser, signIn, advanceTime } = await startSignInServer();
    const columns = {
      authSubject: NUMBER,
      role: "moderator",
      displayName: "Dana",
      subscriberVerifiedAt: new Date(),
    };
    const { id } = await createUser(columns);
    advanceTime({ days });

    expect((await signIn()).user).toMatchObject({ id, ...expected });
  });

  test("count any signed-in request as activity", async () => {
    const { createUser, signIn, advanceTime } = await startSignInServer();
    const { client } = await createUser({ authSubject: NUMBER, role: "moderator" });
    advanceTime({ days: 20 });
    await client.get("/me").expect(200);
    advanceTime({ days: 80 });

    expect((await signIn()).user.role).toBe("moderator");
  });
});
