import smpp, { type Command, type Pdu, type Session } from "smpp";

const DEFAULT_TIMEOUT_MS = 5_000;
const KEEPALIVE_INTERVAL_MS = 30_000;
const TYPE_OF_NUMBER = { unknown: 0, international: 1, alphanumeric: 5 };
const NUMBERING_PLAN = { unknown: 0, e164: 1 };
/** Version 3.4 is the one that SMSCs have in common. The package would announce 5.0. */
const INTERFACE_VERSION = 0x34;
/** The SMSC's default alphabet. The package would label GSM 03.38 text as IA5, which some SMSCs refuse. */
const DATA_CODING = 0;

export interface SmppOptions {
  /** `smpp://HOST:PORT`, or `ssmpp://HOST:PORT` for TLS. */
  url: string;
  systemId: string;
  password: string;
  /** A name, a short code or an E.164 number. */
  sourceAddress: string;
  /** Applies to the bind, including the connection, and to each submission. */
  timeoutMs?: number;
}

/** Logs hold an error's `code`, and not its message. */
class SmppError extends Error {
  constructor(readonly code: string) {
    super(`SMPP request failed: ${code}`);
  }
}

function describeSource(address: string) {
  if (address.startsWith("+")) {
    return {
      source_addr: address.slice(1),
      source_addr_ton: TYPE_OF_NUMBER.international,
      source_addr_npi: NUMBERING_PLAN.e164,
    };
  }
  const typeOfNumber = /^\d+$/.test(address) ? TYPE_OF_NUMBER.unknown : TYPE_OF_NUMBER.alphanumeric;
  return { source_addr: address, source_addr_ton: typeOfNumber, source_addr_npi: NUMBERING_PLAN.unknown };
}

/** Resolves when the SMSC accepts the request. A timeout is also an error of `session`, whose link is probably dead. */
function sendRequest(session: Session, command: Command, fields: object, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const handleClose = () => settleRequest("connection_closed");
    const timer = setTimeout(() => {
      settleRequest("timeout");
      session.emit("error", new SmppError("timeout"));
    }, timeoutMs);

    function settleRequest(failure?: string): void {
      clearTimeout(timer);
      session.off("close", handleClose);
      if (failure) reject(new SmppError(`${command}:${failure}`));
      else resolve();
    }

    session.once("close", handleClose);
    const isSent = session[command](fields, ({ command_status: status }) =>
      settleRequest(status === 0 ? undefined : `status_0x${status.toString(16)}`),
    );
    if (!isSent) handleClose();
  });
}

/** Binds as a transmitter for the first message, and again for the first message after the link is lost. */
export function createSmppSender(options: SmppOptions) {
  const { systemId, password, sourceAddress, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { protocol, hostname, port } = new URL(options.url);
  let currentLink: { session: Session; binding: Promise<void> } | undefined;

  function openLink() {
    const session = smpp.connect({ host: hostname, port: Number(port), tls: protocol === "ssmpp:" });
    const destroyLink = () => session.destroy();
    const keepaliveTimer = setInterval(
      () => sendRequest(session, "enquire_link", {}, timeoutMs).catch(destroyLink),
      KEEPALIVE_INTERVAL_MS,
    );
    // Each request in progress listens for "close".
    session.setMaxListeners(0);
    session.on("error", destroyLink);
    session.on("enquire_link", (request: Pdu) => session.send(request.response()));
    session.on("unbind", (request: Pdu) => {
      session.send(request.response());
      session.close();
    });
    session.on("close", () => clearInterval(keepaliveTimer));

    const bindFields = { system_id: systemId, password, interface_version: INTERFACE_VERSION };
    const binding = sendRequest(session, "bind_transmitter", bindFields, timeoutMs);
    binding.catch(destroyLink);
    return { session, binding };
  }

  return {
    async sendSms(number: string, text: string): Promise<void> {
      if (!currentLink?.session.socket.writable) currentLink = openLink();
      const { session, binding } = currentLink;
      await binding;
      const message = {
        ...describeSource(sourceAddress),
        destination_addr: number.slice(1),
        dest_addr_ton: TYPE_OF_NUMBER.international,
        dest_addr_npi: NUMBERING_PLAN.e164,
        data_coding: DATA_CODING,
        short_message: text,
      };
      await sendRequest(session, "submit_sm", message, timeoutMs);
    },
  };
}
