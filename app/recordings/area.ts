import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Recordings: undefined;
      Recording: { recordingId: string };
      VoiceMessages: undefined;
      VoiceMessageCompose: { number: string };
    }
  }
}

export const recordingsArea: AppArea = {};
