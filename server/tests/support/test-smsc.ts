import { once } from "node:events";

import smpp from "smpp";
import { onTestFinished } from "vitest";

export const SMSC_ACCOUNT = { systemId: "ringwell", password: "secret" };

/** Starts the smpp package's server. Set `submitStatus` to refuse messages, and `ignoredCommand` to hang. */
export async function startTestSmsc() {
  const server = smpp.createServer((session) => {
    session.on("error", () => session.destroy());
    session.on("bind_transmitter", (pdu) => {
      if (smsc.ignoredCommand === pdu.command) return;
      smsc.binds.push(pdu);
      const isAuthorized = pdu.system_id === SMSC_ACCOUNT.systemId && pdu.password === SMSC_ACCOUNT.password;
      session.send(pdu.response({ command_status: isAuthorized ? smpp.ESME_ROK : smpp.ESME_RINVPASWD }));
    });
    session.on("submit_sm", (pdu) => {
      smsc.submissions.push(pdu);
      if (smsc.ignoredCommand !== pdu.command)
        session.send(pdu.response({ command_status: smsc.submitStatus }));
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = `smpp://127.0.0.1:${server.address().port}`;
  const smsc = {
    url,
    environment: {
      SMPP_URL: url,
      SMPP_SYSTEM_ID: SMSC_ACCOUNT.systemId,
      SMPP_PASSWORD: SMSC_ACCOUNT.password,
    },
    sessions: server.sessions,
    submissions: [],
    binds: [],
    submitStatus: smpp.ESME_ROK,
    ignoredCommand: undefined,
    stopServer() {
      server.sessions.forEach((session) => session.destroy());
      server.close();
    },
  };
  onTestFinished(smsc.stopServer);
  return smsc;
}
