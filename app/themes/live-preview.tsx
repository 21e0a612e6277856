import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useWindowDimensions, View } from "react-native";

import type { CallStyle } from "@/components/calls/call-style";
import { useRuntime } from "@/lib/runtime/context";
import type { PickedImage } from "@/lib/services/files";
import { calculateCropRect, type Framing } from "@/lib/themes/crop";
import { calculateScrimOpacities } from "@/lib/themes/scrim";
import { measurePixels } from "@/lib/themes/theme-image";

import { CropFrame } from "./crop-frame";
import { SampleCall } from "./sample-call";
import { Scrim } from "./scrim";

/** The sample call is laid out at a phone's size, and then scaled down. */
const SAMPLE_SIZE = { width: 360, height: 640 };
const WINDOW_HEIGHT_FRACTION = 0.42;

interface LivePreviewProps {
  photo: PickedImage;
  framing: Framing;
  callStyle: CallStyle;
  onFramingChange(framing: Framing): void;
}

/** The photo under a sample call, with the scrim that the saved theme will have. */
export function LivePreview({ photo, framing, callStyle, onFramingChange }: LivePreviewProps) {
  const { services } = useRuntime();
  const scale = (useWindowDimensions().height * WINDOW_HEIGHT_FRACTION) / SAMPLE_SIZE.height;
  const crop = calculateCropRect(photo, framing);
  const { data: pixels = [] } = useQuery({
    queryKey: ["theme-pixels", photo.uri, crop],
    queryFn: () => measurePixels(services, photo.uri, crop),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  return (
    <CropFrame
      key={photo.uri}
      photo={photo}
      frame={{ width: SAMPLE_SIZE.width * scale, height: SAMPLE_SIZE.height * scale }}
      onChange={onFramingChange}
    >
      <Scrim
        textColor={callStyle.textColor}
        opacity={calculateScrimOpacities(pixels, callStyle.textColor).ringingScrimOpacity}
      />
      <View
        className="pointer-events-none absolute pb-8 pt-12"
        style={{ ...SAMPLE_SIZE, transform: [{ scale }], transformOrigin: "top left" }}
      >
        <SampleCall callStyle={callStyle} />
      </View>
    </CropFrame>
  );
}
