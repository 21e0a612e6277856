import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { Platform, View } from "react-native";
import { createStore, useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/card-row";
import { Text } from "@/components/ui/text";
import { devOptions } from "@/dev/options";
import { cameraSourceStore, FACE_POSITIONS } from "@/dev/stand-ins/video/camera-source";
import {
  PEER_RESPONSES,
  peerResponseStore,
  SAMPLE_PEER_NUMBER,
  startSamplePeer,
  type SamplePeer,
} from "@/dev/stand-ins/video/sample-peer";
import { getErrorMessage, UserFacingError } from "@/lib/api/error-message";
import { loadSession } from "@/lib/session/session";

import { ChoiceRow } from "./choice-row";

const POSITION_NAMES = Object.keys(FACE_POSITIONS) as (keyof typeof FACE_POSITIONS)[];

/** Outlives the panel, which unmounts when it closes. */
const peerStore = createStore<{ peer: SamplePeer | null }>(() => ({ peer: null }));

export function VideoSection() {
  const { usesWebcam, facePosition } = useStore(cameraSourceStore);
  const { response } = useStore(peerResponseStore);
  const { peer } = useStore(peerStore);
  const [errorMessage, setErrorMessage] = useState("");

  function runAction(action: Promise<unknown>) {
    setErrorMessage("");
    action.catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  async function signPeerIn() {
    peerStore.setState({ peer: await startSamplePeer(devOptions.apiUrl) });
  }

  async function callPhone() {
    const { user } = (await loadSession(AsyncStorage)).store.getState();
    if (!user) throw new UserFacingError("Sign in on the phone first.");
    await peer?.transport.placeCall(user.authSubject);
  }

  if (Platform.OS !== "web") return null;
  return (
    <CardSection title="Video calls">
      <View className="gap-2 p-3">
        <Text variant="detail" color={errorMessage ? "danger" : "muted"}>
          {errorMessage || `Maya Alvarez, ${SAMPLE_PEER_NUMBER}, takes real video calls from this page.`}
        </Text>
        {peer ? (
          <View className="flex-row flex-wrap gap-2">
            <Button label="Maya calls" variant="tinted" isCompact onPress={() => runAction(callPhone())} />
            <Button label="Maya hangs up" variant="tinted" isCompact onPress={peer.endCurrentCall} />
          </View>
        ) : (
          <Button label="Sign Maya in" variant="tinted" isCompact onPress={() => runAction(signPeerIn())} />
        )}
      </View>
      {peer && (
        <ChoiceRow
          title="When called, Maya"
          values={PEER_RESPONSES}
          selectedValue={response}
          onSelect={(value) => peerResponseStore.setState({ response: value })}
        />
      )}
      <ChoiceRow
        title="Drawn face"
        values={POSITION_NAMES}
        selectedValue={facePosition}
        onSelect={(value) => cameraSourceStore.setState({ facePosition: value })}
      />
      <SwitchRow
        title="Use the webcam next time"
        isOn={usesWebcam}
        onChange={(isOn) => cameraSourceStore.setState({ usesWebcam: isOn })}
      />
    </CardSection>
  );
}
