import type { Area } from "../area";
import { deleteEarlierHolderMessagesJob } from "./removal";
import {
  countUnheardMessagesRoute,
  deleteVoiceMessageRoute,
  listVoiceMessagesRoute,
  markMessageHeardRoute,
  sendVoiceMessageRoute,
} from "./routes";
import { voiceMessageReceivedEvent } from "./schemas";

export const voiceMessagesArea: Area = {
  routes: [
    sendVoiceMessageRoute,
    listVoiceMessagesRoute,
    countUnheardMessagesRoute,
    markMessageHeardRoute,
    deleteVoiceMessageRoute,
  ],
  jobs: [deleteEarlierHolderMessagesJob],
  events: [voiceMessageReceivedEvent],
};
