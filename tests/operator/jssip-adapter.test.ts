import { advanceTime, connectWithJsSip, dialWithJsSip } from "./jssip-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a hold", () => {
  test("is sent after the gateway's own renegotiation", async () => {
    const { session, sendRequest, listOfferedDirections } = await connectWithJsSip();
    const renegotiation = sendRequest("INVITE");

    session.setHeld(true);
    await renegotiation;
    await sendRequest("ACK");
    await advanceTime(1_000);

    expect(listOfferedDirections()).toEqual(["sendrecv", "sendonly"]);
  });

  test("is resumed only after the gateway has answered it", async () => {
    const { session, sendResponse, listOfferedDirections } = await connectWithJsSip();

    session.setHeld(true);
    session.setHeld(false);
    await advanceTime(1_000);
    expect(listOfferedDirections()).toEqual(["sendrecv", "sendonly"]);
    await sendResponse("200 OK");

    expect(listOfferedDirections()).toEqual(["sendrecv", "sendonly", "sendrecv"]);
  });

  test("is not sent when it is withdrawn during the gateway's renegotiation", async () => {
    const { session, sendRequest, listOfferedDirections } = await connectWithJsSip();
    const renegotiation = sendRequest("INVITE");

    session.setHeld(true);
    session.setHeld(false);
    await renegotiation;
    await advanceTime(1_000);

    expect(listOfferedDirections()).toEqual(["sendrecv"]);
  });

  test("keeps its offer when the gateway's offer collides with it", async () => {
    const { session, sendRequest } = await connectWithJsSip();
    session.setHeld(true);
    await advanceTime();

    await sendRequest("INVITE");

    expect(session.getPeerConnection().localDescription.type).toBe("offer");
  });
});

describe("the end of a call", () => {
  test("is an error when the socket closes before the answer", async () => {
    const { closeSocket, events } = await dialWithJsSip();

    closeSocket();

    expect(events).toEqual([{ type: "ended", endedBy: "error" }]);
  });

  test("is an error when the gateway never responds", async () => {
    const { events } = await dialWithJsSip();

    await advanceTime(60_000);

    expect(events).toEqual([{ type: "ended", endedBy: "error" }]);
  });

  test("is local when the app cancels it", async () => {
    const { session, events } = await dialWithJsSip();

    session.end();

    expect(events).toEqual([{ type: "ended", endedBy: "local" }]);
  });

  test("has the status code of a refusal", async () => {
    const { sendResponse, events } = await dialWithJsSip();

    await sendResponse("486 Busy Here");

    expect(events).toEqual([{ type: "ended", endedBy: "remote", statusCode: 486 }]);
  });

  test("is remote when the gateway hangs up", async () => {
    const { sendRequest, events } = await connectWithJsSip();

    await sendRequest("BYE");

    expect(events.at(-1)).toEqual({ type: "ended", endedBy: "remote" });
  });
});
