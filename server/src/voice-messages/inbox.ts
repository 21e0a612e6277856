import { and, eq, gte } from "drizzle-orm";

import type { User } from "../auth/tables";
import { voiceMessages } from "./tables";

/** Messages from before `numberHeldSince` were meant for an earlier holder of the number. */
export function isInInboxOf(user: User) {
  return and(
    eq(voiceMessages.recipientNumber, user.authSubject),
    gte(voiceMessages.createdAt, user.numberHeldSince),
  );
}
