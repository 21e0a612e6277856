import { createElement, useEffect } from "react";
import { View } from "react-native";

import type { CameraFacing, RawCameraViewProps, VideoViewProps } from "@/lib/services/camera";
import type { VideoServices } from "@/lib/services/video-services";

import { FakePeerConnection } from "./peer-connection";
import { createFakeStream } from "./stream";

function createFakeWebRtc() {
  const connections: FakePeerConnection[] = [];
  const openStreams = new Set<MediaStream>();
  return {
    connections,
    openStreams,
    createPeerConnection(configuration: RTCConfiguration) {
      connections.push(new FakePeerConnection(configuration));
      return connections.at(-1) as unknown as RTCPeerConnection;
    },
    async openMicrophone() {
      const stream = createFakeStream("audio");
      openStreams.add(stream);
      return stream;
    },
    releaseStream: (stream: MediaStream) => void openStreams.delete(stream),
    playRemoteAudio: () => () => undefined,
  };
}

function createFakeCamera() {
  const state = {
    isBroken: false,
    stream: null as MediaStream | null,
    facing: "user" as CameraFacing,
    beauty: 0,
    itemTexture: null as number | null,
  };
  return {
    state,
    async openCamera(initialFacing: CameraFacing) {
      if (state.isBroken) throw new Error("The fake camera is broken");
      state.facing = initialFacing;
      state.stream = createFakeStream("video");
      return {
        stream: state.stream,
        setFacing: async (facing: CameraFacing) => void (state.facing = facing),
        close: async () => void (state.stream = null),
      };
    },
    setBeauty: (beauty: number) => void (state.beauty = beauty),
    setItemTexture: async (texture: number | null) => void (state.itemTexture = texture),
  };
}

function FakeVideoView({ accessibilityLabel }: VideoViewProps) {
  return createElement(View, { accessible: true, accessibilityLabel });
}

export function createVideoFakes() {
  const camera = createFakeCamera();

  function FakeRawCameraView({ accessibilityLabel, onError }: RawCameraViewProps) {
    useEffect(() => {
      if (camera.state.isBroken) onError();
    }, [onError]);
    return createElement(View, { accessible: true, accessibilityLabel, testID: "raw-camera-view" });
  }

  return {
    webRtc: createFakeWebRtc(),
    camera,
    VideoView: FakeVideoView,
    RawCameraView: FakeRawCameraView,
  } satisfies VideoServices;
}
