import { eq } from "drizzle-orm";

import { users, type User } from "../auth/tables";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import type { OperatorGateway } from "./operator-gateway";
import type { RatePlan } from "./rate-plan";

async function queryOperator<Result>(
  { operatorGateway, logger }: Dependencies,
  runQuery: (gateway: OperatorGateway) => Promise<Result>,
): Promise<Result> {
  if (!operatorGateway) {
    throw new ProblemError(503, "operator_not_configured", "This server has no operator connection");
  }
  return runQuery(operatorGateway).catch((error: unknown) => {
    logger.error({ error }, "Operator request failed");
    throw new ProblemError(503, "operator_unavailable", "The operator's subscriber system did not answer");
  });
}

export function setSubscriberVerifiedAt(
  { database }: Dependencies,
  user: User,
  subscriberVerifiedAt: Date | null,
): Promise<User> {
  return database
    .update(users)
    .set({ subscriberVerifiedAt })
    .where(eq(users.id, user.id))
    .returning()
    .then(getOnlyRow);
}

/** Asks the operator on every call, and revokes the verification of a user who has left the operator. */
export async function requireRatePlan(dependencies: Dependencies, user: User): Promise<RatePlan> {
  const plan = await queryOperator(dependencies, (gateway) => gateway.findRatePlan(user.authSubject));
  if (plan) return plan;
  await setSubscriberVerifiedAt(dependencies, user, null);
  throw new ProblemError(403, "not_subscriber", "The user's number is not a subscriber of the operator");
}

/** The app's own network check proves nothing, so the operator confirms that the request came from the SIM. */
export async function assertMobileDataSession(
  dependencies: Dependencies,
  user: User,
  ipAddress: string,
): Promise<void> {
  const isMatch = await queryOperator(dependencies, (gateway) =>
    gateway.hasMobileDataSession(user.authSubject, ipAddress),
  );
  if (!isMatch) {
    throw new ProblemError(
      403,
      "mobile_data_required",
      "The request must come over the number's mobile data",
    );
  }
}
