import type { Area } from "../area";
import {
  createSipCredentialsRoute,
  getRatePlanRoute,
  getSipIceConfigurationRoute,
} from "./subscriber-routes";
import { requestVerificationCodeRoute, verifySubscriberRoute } from "./verification-routes";

export const operatorArea: Area = {
  routes: [
    requestVerificationCodeRoute,
    verifySubscriberRoute,
    getRatePlanRoute,
    createSipCredentialsRoute,
    getSipIceConfigurationRoute,
  ],
};
