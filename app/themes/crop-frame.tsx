import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/icon";
import { Slider } from "@/components/ui/slider";
import type { PickedImage } from "@/lib/services/files";
import type { Size } from "@/lib/services/image-editor";
import {
  adjustFraming,
  CENTERED_FRAMING,
  getVisibleFractions,
  MAX_ZOOM,
  type Framing,
} from "@/lib/themes/crop";

/** The photo is laid out at this zoom, so that it is decoded with enough pixels to stay sharp when enlarged. */
const LAYOUT_ZOOM = 2;

interface CropFrameProps {
  photo: PickedImage;
  frame: Size;
  /** Called when a drag, a pinch or the slider ends. */
  onChange(framing: Framing): void;
  /** Drawn over the photo. */
  children: ReactNode;
}

/** Lets the user move and zoom `photo` inside a 9:16 `frame`. It starts centred. */
export function CropFrame({ photo, frame, onChange, children }: CropFrameProps) {
  const framing = useSharedValue(CENTERED_FRAMING);
  const [sliderZoom, setSliderZoom] = useState(CENTERED_FRAMING.zoom);
  const photoSize = { width: photo.width, height: photo.height };
  const visible = getVisibleFractions(photoSize, LAYOUT_ZOOM);
  const width = frame.width / visible.width;
  const height = frame.height / visible.height;

  function commitFraming(finalFraming: Framing) {
    setSliderZoom(finalFraming.zoom);
    onChange(finalFraming);
  }

  function applyZoom(zoom: number): Framing {
    const zoomedFraming = adjustFraming(photoSize, framing.get(), { scale: zoom / framing.get().zoom });
    framing.set(zoomedFraming);
    return zoomedFraming;
  }

  const drag = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      framing.set(
        adjustFraming(photoSize, framing.get(), { x: changeX / frame.width, y: changeY / frame.height }),
      );
    })
    .onEnd(() => scheduleOnRN(commitFraming, framing.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      framing.set(adjustFraming(photoSize, framing.get(), { scale: scaleChange }));
    })
    .onEnd(() => scheduleOnRN(commitFraming, framing.get()));

  const photoStyle = useAnimatedStyle(() => {
    const { zoom, centerX, centerY } = framing.get();
    return {
      transform: [
        { scale: zoom / LAYOUT_ZOOM },
        { translateX: (0.5 - centerX) * width },
        { translateY: (0.5 - centerY) * height },
      ],
    };
  });

  return (
    <View className="items-center">
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View
          accessible
          role="img"
          aria-label="Live preview"
          collapsable={false}
          style={{ ...frame, borderRadius: 24, overflow: "hidden" }}
        >
          <Animated.View
            style={[
              {
                position: "absolute",
                pointerEvents: "none",
                width,
                height,
                left: (frame.width - width) / 2,
                top: (frame.height - height) / 2,
              },
              photoStyle,
            ]}
          >
            <Image source={photo.uri} cachePolicy="none" style={{ width, height }} />
          </Animated.View>
          {children}
        </View>
      </GestureDetector>
      <View className="w-64 flex-row items-center gap-2">
        <Icon name="zoom-out" size={20} color="muted" />
        <View className="flex-1">
          <Slider
            label="Zoom"
            value={sliderZoom}
            min={1}
            max={MAX_ZOOM}
            step={0.1}
            onChange={applyZoom}
            onCommit={(zoom) => commitFraming(applyZoom(zoom))}
          />
        </View>
        <Icon name="zoom-in" size={20} color="muted" />
      </View>
    </View>
  );
}
