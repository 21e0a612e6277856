import type { Request } from "express";

import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import type { User } from "./tables";
import { authenticateToken } from "./tokens";
import { isSubscriber } from "./user";

/** The least that a caller must be. Guest routes ignore the Authorization header. */
export type Access = "guest" | "user" | "subscriber" | "moderator";

export type UserFor<RouteAccess extends Access> = RouteAccess extends "guest" ? undefined : User;

export async function authorizeRequest(
  access: Access,
  request: Request,
  dependencies: Dependencies,
): Promise<User | undefined> {
  if (access === "guest") return undefined;

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? "";
  const user = await authenticateToken(token, dependencies);
  if (access === "moderator" && user.role !== "moderator") {
    throw new ProblemError(403, "moderator_required", "This endpoint requires the moderator role");
  }
  if (access === "subscriber" && !isSubscriber(user, dependencies.getCurrentTime())) {
    throw new ProblemError(
      403,
      "subscriber_required",
      "This endpoint requires a current subscriber verification",
    );
  }
  return user;
}
