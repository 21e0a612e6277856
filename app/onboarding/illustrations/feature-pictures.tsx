import { View } from "react-native";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";

import { PictureBubble, PictureCard, PictureRow, PictureText, PictureWaveform } from "./parts";

const HAIR_COLOR = "#5A3A2A";
const SKIN_COLOR = "#E3A982";

export function LocationPicture() {
  const palette = usePalette();
  return (
    <>
      <PictureCard className="overflow-hidden p-0">
        <Svg width="100%" height={146} viewBox="0 0 280 146" preserveAspectRatio="xMidYMid slice">
          <Rect x={134} y={102} width={72} height={52} rx={8} fill={palette["success-tint"]} />
          <Rect x={-8} y={-8} width={50} height={46} rx={8} fill={palette["success-tint"]} />
          <Path d="M0 48H280M0 92H280M52 0V146M124 0V146M216 0V146" stroke={palette.border} strokeWidth={8} />
          <Path
            d="M52 120V92H124V48H216"
            stroke={palette.primary}
            strokeWidth={5}
            strokeLinejoin="round"
            strokeLinecap="round"
            fill="none"
          />
          <Circle cx={52} cy={120} r={16} fill={palette.primary} opacity={0.2} />
          <Circle cx={52} cy={120} r={8} fill={palette.primary} stroke={palette.white} strokeWidth={3} />
          <Path d="M216 50C207 39 203 33 203 26a13 13 0 0 1 26 0C229 33 225 39 216 50Z" fill={palette.end} />
          <Circle cx={216} cy={26} r={4.5} fill={palette.white} />
        </Svg>
      </PictureCard>
      <PictureRow
        avatar={{ icon: "local-cafe", tone: "warning", shape: "square" }}
        title="Copper Kettle Coffee"
        subtitle="4 min walk"
        trailing={<Icon name="directions" color="primary" />}
      />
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
      <PictureRow
        avatar={{ name: "Maya Alvarez" }}
        title="Maya Alvarez"
        subtitle="Calling…"
        trailing={<Icon name="call" color="success" />}
      />
    </>
  );
}

export function CameraPicture() {
  const palette = usePalette();
  return (
    <PictureCard className="overflow-hidden rounded-3xl p-0">
      <Svg width="100%" height={216} viewBox="0 0 280 216" preserveAspectRatio="xMidYMid slice">
        <Path d="M72 168V96a54 54 0 0 1 108 0V168Z" fill={HAIR_COLOR} />
        <Ellipse cx={126} cy={226} rx={80} ry={64} fill={palette.primary} />
        <Rect x={112} y={130} width={28} height={48} rx={14} fill={SKIN_COLOR} />
        <Ellipse cx={126} cy={104} rx={38} ry={44} fill={SKIN_COLOR} />
        <Path d="M84 94Q88 52 126 54Q166 52 168 94Q146 88 132 70Q112 90 84 94Z" fill={HAIR_COLOR} />
        <Path
          d="M105 106q6-7 12 0M135 106q6-7 12 0M114 124q12 12 24 0"
          stroke={palette.ink}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M102 50l-5-28 16 12 13-20 13 20 16-12-5 28Z" fill={palette.highlight} />
        <Path
          d="M42 44l4 11 11 4-11 4-4 11-4-11-11-4 11-4ZM36 108l3 7 7 3-7 3-3 7-3-7-7-3 7-3Z"
          fill={palette.primary}
        />
        <Rect x={204} y={14} width={62} height={84} rx={14} fill={palette["success-tint"]} />
        <Circle cx={235} cy={48} r={13} fill={palette.success} />
        <Path d="M213 98a22 28 0 0 1 44 0Z" fill={palette.success} />
      </Svg>
    </PictureCard>
  );
}

export function HeadsetPicture() {
  const palette = usePalette();
  return (
    <>
      <View className="items-center">
        <Svg width={240} height={146}>
          <Path d="M68 96V68a52 52 0 0 1 104 0V96" stroke={palette.primary} strokeWidth={10} fill="none" />
          <Rect x={54} y={76} width={24} height={52} rx={12} fill={palette.primary} />
          <Rect x={162} y={76} width={24} height={52} rx={12} fill={palette.primary} />
          <Rect x={72} y={68} width={20} height={68} rx={10} fill={palette.surface} />
          <Rect x={148} y={68} width={20} height={68} rx={10} fill={palette.surface} />
          <Path
            d="M40 86a26 26 0 0 0 0 32M26 76a42 42 0 0 0 0 52M200 86a26 26 0 0 1 0 32M214 76a42 42 0 0 1 0 52"
            stroke={palette.success}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      </View>
      <PictureRow
        avatar={{ icon: "bluetooth", tone: "primary" }}
        title="Headphones"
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
