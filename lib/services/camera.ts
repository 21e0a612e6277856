import type { ComponentType } from "react";

export type CameraFacing = "user" | "environment";

export const CAPTURE_FORMAT = { width: 1280, height: 720, frameRate: 30 };

export interface Camera {
  /** One video track, with the effects already in its frames. */
  stream: MediaStream;
  setFacing(facing: CameraFacing): Promise<void>;
  close(): Promise<void>;
}

export interface CameraService {
  /** Opens a camera in `CAPTURE_FORMAT`. */
  openCamera(facing: CameraFacing): Promise<Camera>;
  /** `beauty` is from 0 to 1. */
  setBeauty(beauty: number): void;
  /** `texture` is the asset of an AR item. Faces are tracked only while one is set. */
  setItemTexture(texture: number | null): Promise<void>;
}

export interface VideoViewProps {
  stream: MediaStream;
  accessibilityLabel: string;
  isMirrored?: boolean;
  /** Set for a view that overlaps another video view. */
  isOverlay?: boolean;
}

/** Fills its parent with a stream's picture, cropped to cover it. */
export type VideoView = ComponentType<VideoViewProps>;

export interface RawCameraViewProps {
  facing: CameraFacing;
  accessibilityLabel: string;
  onError(): void;
}

/** Fills its parent with a camera's picture, without effects. It holds the camera until it unmounts. */
export type RawCameraView = ComponentType<RawCameraViewProps>;
