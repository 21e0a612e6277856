import type { ComponentType } from "react";

import type { FileDownloader } from "./file-downloader";
import type { ImageEditor } from "./image-editor";
import type { MusicPlayer } from "./music-player";
import type { ThemeFileStore } from "./theme-files";

export interface ClipViewProps {
  url: string;
  /** Pauses the video. It stays paused until the user resumes it. */
  isInterrupted: boolean;
  onError(): void;
}

export interface TodayServices {
  fileDownloader: FileDownloader;
  themeFiles: ThemeFileStore;
  imageEditor: ImageEditor;
  musicPlayer: MusicPlayer;
  /** Plays a video with the platform's controls, and fills its parent. */
  ClipView: ComponentType<ClipViewProps>;
}
