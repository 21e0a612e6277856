import smpp, { type Command, type Pdu, type Session } from "smpp";

const DEFAULT_TIMEOUT_MS = 5_000;
const KEEPALIVE_INTERVAL_MS = 30_000;
const TYPE_OF_NUMBER = { unknown: 0, international: 1, alphanumeric: 5 };
const NUMBERING_PLAN = { unknown: 0, e164: 1 };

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
    const discardLink = () => {
      if (currentLink?.session === session) currentLink = undefined;
    };
    const destroyLink = () => {
      discardLink();
      session.destroy();
    };
    const keepaliveTimer = setInterval(
      () => sendRequest(session, "enquire_link", {}, timeoutMs).catch(destroyLink),
      KEEPALIVE_INTERVAL_MS,
    );
    // Each request in progress listens for "close".
    session.setMaxListeners(0);
    session.on("error", destroyLink);
    session.on("enquire_link", (request: Pdu) => session.send(request.response()));
    session.on("unbind", (request: Pdu) => {
      discardLink();
      session.send(request.response());
      session.close();
    });
    session.on("close", () => {
      discardLink();
      clearInterval(keepaliveTimer);
    });

    const binding = sendRequest(session, "bind_transmitter", { system_id: systemId, password }, timeoutMs);
    binding.catch(destroyLink);
    return { session, binding };
  }

  return {
    async sendSms(number: string, text: string): Promise<void> {
      const { session, binding } = (currentLink ??= openLink());
      await binding;
      const message = {
        ...describeSource(sourceAddress),
        destination_addr: number.slice(1),
        dest_addr_ton: TYPE_OF_NUMBER.international,
        dest_addr_npi: NUMBERING_PLAN.e164,
        short_message: text,
      };
      await sendRequest(session, "submit_sm", message, timeoutMs);
    },
  };
}
