import type { VideoServices } from "@/lib/services/video-services";

export function createVideoFakes() {
  return {} satisfies VideoServices;
}
