import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { QueryExecutor } from "../database/connection";
import { ProblemError } from "../http/problem";
import type { MessageContract } from "./event";
import { encodeNotification, NOTIFICATION_CHANNEL } from "./notification";
import type { Topic } from "./topic";

const MAX_PAYLOAD_BYTES = 7_999;

/** Sends an event to the sockets of `topic` on every instance. In a transaction, it is sent on commit. */
export async function publishEvent<Schema extends z.ZodType>(
  executor: QueryExecutor,
  topic: Topic,
  contract: MessageContract<Schema>,
  data: z.input<Schema>,
): Promise<void> {
  const payload = encodeNotification({
    topic,
    event: { type: contract.type, data: contract.schema.parse(data) },
  });
  if (payload.length > MAX_PAYLOAD_BYTES) {
    const detail = `A compressed event must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${payload.length}`;
    throw new ProblemError(413, "payload_too_large", detail);
  }
  await executor.execute(sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`);
}
