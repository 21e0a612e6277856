/** The part of the smpp package that the server uses. It ships no types. */
declare module "smpp" {
  import type { EventEmitter } from "node:events";
  import type { Socket } from "node:net";

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  export type Command = "bind_transmitter" | "submit_sm" | "enquire_link";

  type SendCommand = (fields: object, onResponse: (response: Pdu) => void) => boolean;

  export interface Session extends EventEmitter, Record<Command, SendCommand> {
    socket: Socket;
    send(pdu: Pdu): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: { connect(options: { host: string; port?: number; tls: boolean }): Session };
  export default smpp;
}
