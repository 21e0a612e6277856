import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { CallerAvatar, getCallerAvatarProps } from "@/components/caller-avatar";
import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import type { Caller } from "@/lib/callers/caller";
import { getInitials } from "@/lib/text/format";

import { getWarningColors } from "./warning-colors";

const PULSE_DURATION_MS = 900;

function PulsingRing({ size, color }: { size: number; color: string }) {
  const scale = useSharedValue(0.94);
  useEffect(() => scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)), [scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View
      style={[
        { position: "absolute", width: size, height: size, borderRadius: size / 2, backgroundColor: color },
        pulse,
      ]}
    />
  );
}

interface CallerEmblemProps {
  caller: Caller;
  size: number;
  isRinging?: boolean;
  /** Replaces the caller's initials. */
  icon?: IconName;
}

function EmblemFace({ caller, size, icon: givenIcon }: CallerEmblemProps) {
  const { textColor, glass } = useCallStyle();
  const { icon = givenIcon, tone = "primary", photoUri } = getCallerAvatarProps(caller);
  if (photoUri) return <CallerAvatar caller={caller} size={size} />;

  function getColors() {
    if (caller.spam) return { fill: getWarningColors(caller.spam).emblem, content: FIXED_COLORS.white };
    if (caller.business) return { fill: FIXED_COLORS.white, content: PALETTES.light[tone] };
    return { fill: glass.backgroundColor, content: textColor };
  }

  const { fill, content } = getColors();
  const initials = icon ? "" : getInitials(caller.name ?? "");
  const borderRadius = size * (caller.business && !caller.spam ? 0.28 : 0.5);
  return (
    <View
      className="items-center justify-center border"
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: fill,
        borderColor: glass.borderColor,
      }}
    >
      {initials ? (
        <CallText
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize: size * 0.36, lineHeight: size * 0.46 }}
        >
          {initials}
        </CallText>
      ) : (
        <Icon name={icon ?? "person"} size={size / 2} customColor={content} />
      )}
    </View>
  );
}

/** The large picture of the caller: a warning sign, a business's icon, a photo or initials. */
export function CallerEmblem(props: CallerEmblemProps) {
  const { caller, size, isRinging } = props;
  const { textColor } = useCallStyle();
  const ringColor = caller.spam ? `${getWarningColors(caller.spam).emblem}29` : `${textColor}0F`;
  const showsRings = isRinging && (caller.spam || !caller.business);
  return (
    <View aria-hidden className="items-center justify-center">
      {showsRings && <PulsingRing size={size * 1.48} color={ringColor} />}
      {showsRings && <PulsingRing size={size * 1.22} color={ringColor} />}
      <EmblemFace {...props} />
    </View>
  );
}
