import { once } from "node:events";

import smpp from "smpp";
import { expect, test } from "vitest";

import { createSmppSender } from "../../src/auth/smpp-sender";
import { expectProblem } from "../support/problems";
import { startTestServer } from "../support/test-server";
import { SMSC_ACCOUNT, startTestSmsc } from "../support/test-smsc";

const NUMBER = "+12025550190";

async function connectSender(options = {}) {
  const smsc = await startTestSmsc();
  const sender = createSmppSender({ url: smsc.url, ...SMSC_ACCOUNT, sourceAddress: "Ringwell", ...options });
  return { smsc, sender };
}

test("submits the text to the number in international form", async () => {
  const { smsc, sender } = await connectSender();

  await sender.sendSms(NUMBER, "123456 is your code");

  expect(smsc.submissions).toMatchObject([
    { destination_addr: "12025550190", dest_addr_ton: 1, short_message: { message: "123456 is your code" } },
  ]);
});

test("binds with SMPP 3.4", async () => {
  const { smsc, sender } = await connectSender();

  await sender.sendSms(NUMBER, "text");

  expect(smsc.binds).toMatchObject([{ interface_version: 0x34 }]);
});

test("submits text in the SMSC's default alphabet", async () => {
  const { smsc, sender } = await connectSender();

  await sender.sendSms(NUMBER, "text");

  expect(smsc.submissions).toMatchObject([{ data_coding: 0 }]);
});

test.each([
  { sourceAddress: "Ringwell", expected: { source_addr: "Ringwell", source_addr_ton: 5 } },
  { sourceAddress: "24680", expected: { source_addr: "24680", source_addr_ton: 0 } },
  { sourceAddress: "+12025550100", expected: { source_addr: "12025550100", source_addr_ton: 1 } },
])("gives the source $sourceAddress its type of number", async ({ sourceAddress, expected }) => {
  const { smsc, sender } = await connectSender({ sourceAddress });

  await sender.sendSms(NUMBER, "text");

  expect(smsc.submissions).toMatchObject([expected]);
});

test("shares one bind between concurrent messages", async () => {
  const { smsc, sender } = await connectSender();

  await Promise.all(Array.from({ length: 20 }, () => sender.sendSms(NUMBER, "text")));

  expect([smsc.binds.length, smsc.submissions.length]).toEqual([1, 20]);
});

test.each(["close", "unbind"])("binds again after the SMSC's %s", async (action) => {
  const { smsc, sender } = await connectSender();
  await sender.sendSms(NUMBER, "first");
  const [session] = smsc.sessions;
  session[action]();
  await once(session, "close");

  await sender.sendSms(NUMBER, "second");

  expect([smsc.binds.length, smsc.submissions.length]).toEqual([2, 2]);
});

test("answers the SMSC's enquire_link", async () => {
  const { smsc, sender } = await connectSender();
  await sender.sendSms(NUMBER, "text");

  const response = await new Promise((resolve) => smsc.sessions[0].enquire_link(resolve));

  expect(response).toMatchObject({ command: "enquire_link_resp", command_status: 0 });
});

test("rejects when the password is wrong", async () => {
  const { sender } = await connectSender({ password: "wrong" });

  await expect(sender.sendSms(NUMBER, "text")).rejects.toMatchObject({ code: "bind_transmitter:status_0xe" });
});

test("rejects when the SMSC refuses the message", async () => {
  const { smsc, sender } = await connectSender();
  smsc.submitStatus = smpp.ESME_RTHROTTLED;

  await expect(sender.sendSms(NUMBER, "text")).rejects.toMatchObject({ code: "submit_sm:status_0x58" });
});

test("rejects when the SMSC is down", async () => {
  const { smsc, sender } = await connectSender();
  smsc.stopServer();

  await expect(sender.sendSms(NUMBER, "text")).rejects.toMatchObject({
    code: "bind_transmitter:connection_closed",
  });
});

test.each(["bind_transmitter", "submit_sm"])("recovers after %s times out", async (command) => {
  const { smsc, sender } = await connectSender({ timeoutMs: 1_500 });
  smsc.ignoredCommand = command;
  await expect(sender.sendSms(NUMBER, "lost")).rejects.toMatchObject({ code: `${command}:timeout` });
  smsc.ignoredCommand = undefined;

  await sender.sendSms(NUMBER, "delivered");

  expect(smsc.submissions.at(-1).short_message.message).toBe("delivered");
});

test("keeps lookups working while a hung SMSC fails sign-in", async () => {
  const { smsc, sender } = await connectSender({ timeoutMs: 1_500 });
  smsc.ignoredCommand = "submit_sm";
  const { guest } = await startTestServer({ smsSender: sender, environment: { LOG_LEVEL: "silent" } });

  const [codeResponse, lookupResponse] = await Promise.all([
    guest.post("/auth/code").send({ number: NUMBER }),
    guest.get(`/reputation/${NUMBER}`),
  ]);

  expectProblem(codeResponse, 503, "sms_unavailable");
  expect(lookupResponse.status).toBe(200);
});
