import type { ComponentType } from "react";

import type { ImageEditor } from "./image-editor";
import type { MusicPlayer } from "./music-player";

export interface ClipViewProps {
  url: string;
  isPaused: boolean;
  onError(): void;
}

export interface TodayServices {
  imageEditor: ImageEditor;
  musicPlayer: MusicPlayer;
  /** Plays a video with the platform's controls, and fills its parent. */
  ClipView: ComponentType<ClipViewProps>;
}
