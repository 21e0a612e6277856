import type { Area } from "../area";
import { answeredEvent, endedEvent, inviteEvent, ringingContract, signalContract } from "./contracts";
import { deleteStaleCallsJob } from "./jobs";
import { ringingMessage, signalMessage } from "./messages";
import { videoRoutes } from "./routes";

export const videoArea: Area = {
  routes: videoRoutes,
  jobs: [deleteStaleCallsJob],
  events: [inviteEvent, ringingContract, answeredEvent, signalContract, endedEvent],
  messages: [ringingMessage, signalMessage],
};
