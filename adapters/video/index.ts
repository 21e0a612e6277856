import type { VideoServices } from "@/lib/services/video-services";

export function createVideoAdapters(): VideoServices {
  return {};
}
