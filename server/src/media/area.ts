import type { Area } from "../area";
import { downloadMediaRoute } from "./download-route";
import { deleteReleasedMediaJob, removeUnreferencedMediaJob } from "./removal";
import { uploadMediaRoute } from "./upload-route";

export const mediaArea: Area = {
  routes: [uploadMediaRoute, downloadMediaRoute],
  jobs: [deleteReleasedMediaJob, removeUnreferencedMediaJob],
};
