import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";

import { WebSocket } from "ws";

const hashMd5 = (...parts) => createHash("md5").update(parts.join(":")).digest("hex");

/** Sends a REGISTER, answers the digest challenge with `credentials`, and returns the final status code. */
export async function registerWithGateway({ websocketUrl, domain, uri, username, password }) {
  const socket = new WebSocket(websocketUrl, "sip");
  await once(socket, "open");
  const callId = randomUUID();

  async function sendRegister(sequenceNumber, extraHeaders = []) {
    const lines = [
      `REGISTER sip:${domain} SIP/2.0`,
      `Via: SIP/2.0/WS client.invalid;branch=z9hG4bK${randomUUID()}`,
      `From: <${uri}>;tag=1`,
      `To: <${uri}>`,
      `Call-ID: ${callId}`,
      `CSeq: ${sequenceNumber} REGISTER`,
      "Contact: <sip:client@client.invalid;transport=ws>;expires=60",
      ...extraHeaders,
      "Content-Length: 0",
    ];
    socket.send(`${lines.join("\r\n")}\r\n\r\n`);
    return String((await once(socket, "message"))[0]);
  }

  const [, nonce] = (await sendRegister(1)).match(/nonce="([^"]+)"/);
  const secretHash = hashMd5(username, domain, password);
  const digest = hashMd5(secretHash, nonce, "00000001", "1", "auth", hashMd5("REGISTER", `sip:${domain}`));
  const response = await sendRegister(2, [
    `Authorization: Digest username="${username}", realm="${domain}", nonce="${nonce}", uri="sip:${domain}", response="${digest}", qop=auth, nc=00000001, cnonce="1"`,
  ]);
  socket.close();
  return Number(response.split(" ")[1]);
}
