import { and, eq } from "drizzle-orm";

import { defineClientMessage } from "../events/event";
import { publishEvent } from "../events/publish";
import { ProblemError } from "../http/problem";
import { ringingContract, signalContract } from "./contracts";
import { matchAnswerable, requireCall } from "./queries";
import { videoCalls } from "./tables";

export const ringingMessage = defineClientMessage(
  ringingContract,
  ({ database, getCurrentTime }) =>
    async ({ callId }, user) => {
      const [call] = await database
        .update(videoCalls)
        .set({ status: "ringing" })
        .where(
          and(eq(videoCalls.id, callId), eq(videoCalls.calleeId, user.id), matchAnswerable(getCurrentTime())),
        )
        .returning();
      if (call) await publishEvent(database, `user:${call.callerId}`, ringingContract, { callId });
    },
);

/** Signals hold IP addresses, so none is relayed before the callee has answered. */
export const signalMessage = defineClientMessage(signalContract, ({ database }) => async (data, user) => {
  const call = await requireCall(database, data.callId, user);
  if (call.status !== "active") {
    throw new ProblemError(409, "call_not_active", `Video call ${call.id} has not been answered`);
  }
  const recipientId = call.callerId === user.id ? call.calleeId : call.callerId;
  await publishEvent(database, `user:${recipientId}`, signalContract, data);
});
