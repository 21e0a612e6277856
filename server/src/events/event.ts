import type { z } from "zod";

import type { User } from "../auth/tables";
import type { Dependencies } from "../dependencies";

/** The `type` and the `data` schema of one kind of JSON message on `/events`. */
export interface MessageContract<Schema extends z.ZodType = z.ZodType> {
  type: string;
  schema: Schema;
}

/** A message that signed-in clients may send. */
export interface ClientMessage extends MessageContract {
  createHandler(dependencies: Dependencies): (data: unknown, user: User) => Promise<void>;
}

/** The socket server parses `data` with `contract.schema` before it calls the handler. */
export function defineClientMessage<Schema extends z.ZodType>(
  contract: MessageContract<Schema>,
  createHandler: (dependencies: Dependencies) => (data: z.output<Schema>, user: User) => Promise<void>,
): ClientMessage {
  return { ...contract, createHandler: createHandler as ClientMessage["createHandler"] };
}
