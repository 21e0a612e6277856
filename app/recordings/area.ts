import type { AppArea } from "@/app/navigation/area";
import { ComposeScreen } from "@/app/voice-messages/compose-screen";
import { InboxScreen } from "@/app/voice-messages/inbox-screen";

import { RecordingScreen } from "./recording-screen";
import { RecordingsScreen } from "./recordings-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Recordings: undefined;
      /** `query` opens the transcript with that search. */
      Recording: { recordingId: string; query?: string };
      VoiceMessages: undefined;
      /** `number` is in E.164 form. */
      VoiceMessageCompose: { number: string };
    }
  }
}

export const recordingsArea: AppArea = {
  screens: {
    Recordings: () => RecordingsScreen,
    Recording: () => RecordingScreen,
    VoiceMessages: () => InboxScreen,
    VoiceMessageCompose: () => ComposeScreen,
  },
};
