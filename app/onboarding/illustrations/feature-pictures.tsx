import { View } from "react-native";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { usePalette } from "@/hooks/use-palette";

import { PictureBubble, PictureCard, PictureRow, PictureText, PictureWaveform } from "./parts";

export function LocationPicture() {
  const palette = usePalette();
  return (
    <>
      <PictureCard className="overflow-hidden p-0">
        <Svg width="100%" height={146} viewBox="0 0 280 146" preserveAspectRatio="xMidYMid slice">
          <Rect x={134} y={102} width={72} height={52} rx={8} fill={palette["success-tint"]} />
          <Rect x={-8} y={-8} width={50} height={46} rx={8} fill={palette["success-tint"]} />
          <Path d="M0 48H280M0 92H280M52 0V146M124 0V146M216 0V146" stroke={palette.border} strokeWidth={8} />
          <Path d="M52 120V92H124V48H216" stroke={palette.primary} strokeWidth={5} strokeLinejoin="round" strokeLinecap="round" fill="none" />
          <Circle cx={52} cy={120} r={16} fill={palette.primary} opacity={0.2} />
          <Circle cx={52} cy={120} r={8} fill={palette.primary} stroke={palette.white} strokeWidth={3} />
          <Path d="M216 50C207 39 203 33 203 26a13 13 0 0 1 26 0C229 33 225 39 216 50Z" fill={palette.end} />
          <Circle cx={216} cy={26} r={4.5} fill={palette.white} />
        </Svg>
      </PictureCard>
      <PictureRow avatar={{ icon: "local-cafe", tone: "warning", shape: "square" }} title="Copper Kettle Coffee" subtitle="4 min walk" trailing={<Icon name="directions" color="primary" />} />
    </>
  );
}

export function StoragePicture() {
  const palette = usePalette();
  return (
    <>
      <View className="flex-row justify-center gap-2.5">
        {(["success", "primary", "warning"] as const).map((tone) => (
          <PictureCard key={tone} className="overflow-hidden p-0">
            <Svg width={84} height={132}>
              <Circle cx={58} cy={36} r={13} fill={palette[tone]} opacity={0.35} />
              <Path d="M0 104L28 62L60 112L84 132H0Z" fill={palette[tone]} opacity={0.5} />
              <Path d="M10 132L56 82L84 112V132Z" fill={palette[tone]} />
            </Svg>
          </PictureCard>
        ))}
      </View>
      <PictureCard className="flex-row items-center gap-3">
        <Avatar icon="play-arrow" tone="primary" size={40} />
        <PictureWaveform filledCount={9} />
      </PictureCard>
    </>
  );
}

export function MicrophonePicture() {
  return (
    <>
      <PictureCard className="flex-row items-center gap-3">
        <Avatar icon="mic" tone="primary" size={40} />
        <PictureWaveform />
      </PictureCard>
      <PictureBubble text="“Call Maya”" caption="Heard on this phone" isOutgoing />
      <PictureRow avatar={{ name: "Maya Alvarez" }} title="Maya Alvarez" subtitle="Calling…" trailing={<Icon name="call" color="success" />} />
    </>
  );
}

export function CameraPicture() {
  const palette = usePalette();
  return (
    <PictureCard className="overflow-hidden rounded-3xl p-0">
      <Svg width="100%" height={216} viewBox="0 0 280 216" preserveAspectRatio="xMidYMid slice">
        <Ellipse cx={126} cy={224} rx={84} ry={66} fill={palette.primary} />
        <Circle cx={126} cy={102} r={48} fill={palette.highlight} />
        <Path d="M90 88H162V96a15 15 0 0 1-31 2H121a15 15 0 0 1-31-2Z" fill={palette.ink} />
        <Path d="M110 124Q126 137 142 124" stroke={palette.ink} strokeWidth={4} strokeLinecap="round" fill="none" />
        <Path d="M52 44l4 11 11 4-11 4-4 11-4-11-11-4 11-4ZM36 108l3 7 7 3-7 3-3 7-3-7-7-3 7-3Z" fill={palette.primary} />
        <Rect x={204} y={14} width={62} height={84} rx={14} fill={palette["success-tint"]} />
        <Circle cx={235} cy={48} r={13} fill={palette.success} />
        <Path d="M213 98a22 28 0 0 1 44 0Z" fill={palette.success} />
      </Svg>
    </PictureCard>
  );
}

export function HeadsetPicture() {
  return (
    <>
      <View className="items-center">
        <Illustration icon="headphones" tone="success" />
      </View>
      <PictureRow
        avatar={{ icon: "bluetooth", tone: "primary" }}
        title="Wireless earbuds"
        subtitle="Call audio"
        trailing={
          <PictureText variant="detail" color="success" className="font-semibold">
            Connected
          </PictureText>
        }
      />
    </>
  );
}
