import type { Area } from "../area";
import { deleteExpiredTranscriptionsJob } from "./removal";
import {
  createTranscriptionRoute,
  deleteTranscriptionRoute,
  getTranscriptionRoute,
  getTranscriptionSupportRoute,
} from "./routes";
import { transcribeRecordingJob } from "./transcribe-job";

export const transcriptsArea: Area = {
  routes: [
    getTranscriptionSupportRoute,
    createTranscriptionRoute,
    getTranscriptionRoute,
    deleteTranscriptionRoute,
  ],
  jobs: [transcribeRecordingJob, deleteExpiredTranscriptionsJob],
};
