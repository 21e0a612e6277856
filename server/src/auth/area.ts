import type { Area } from "../area";
import { deleteExpiredCodesJob } from "./one-time-codes";
import { getCurrentUserRoute, refreshSessionRoute, requestCodeRoute, verifyCodeRoute } from "./routes";

export const authArea: Area = {
  routes: [requestCodeRoute, verifyCodeRoute, refreshSessionRoute, getCurrentUserRoute],
  jobs: [deleteExpiredCodesJob],
};
