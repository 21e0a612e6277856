import type { Area } from "../area";
import { createDisputeRoute } from "./disputes";
import { createEditRoute, listEditsRoute, withdrawEditRoute } from "./edit-routes";
import { deleteEmptyCasesJob } from "./jobs";
import { decideCaseRoute, getQueueRoute, listDecisionsRoute, setVerificationRoute } from "./moderator-routes";

export const moderationArea: Area = {
  routes: [
    createDisputeRoute,
    createEditRoute,
    listEditsRoute,
    withdrawEditRoute,
    getQueueRoute,
    listDecisionsRoute,
    decideCaseRoute,
    setVerificationRoute,
  ],
  jobs: [deleteEmptyCasesJob],
};
