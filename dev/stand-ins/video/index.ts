import type { Fakes } from "@/dev/fakes/fakes";
import type { VideoServices } from "@/lib/services/video-services";

export function createVideoStandIns(_fakes: Fakes): Partial<VideoServices> {
  return {};
}
