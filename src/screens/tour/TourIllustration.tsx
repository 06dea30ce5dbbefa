import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { usePalette } from "../../provider/AppearanceProvider";
import type { Palette } from "../../theme/tokens";

export const TOUR_TOPICS = ["plan", "mark", "earn", "backUp"] as const;

function PlanScene({ palette }: { palette: Palette }) {
  return (
    <>
      <Rect
        x={84}
        y={24}
        width={164}
        height={124}
        rx={10}
        fill={palette.line}
        opacity={0.5}
      />
      <Rect
        x={60}
        y={38}
        width={164}
        height={124}
        rx={10}
        fill={palette.line}
      />
      <Rect
        x={32}
        y={52}
        width={168}
        height={124}
        rx={10}
        fill={palette.field}
      />
      <Path
        d="M32 76H200M74 52V176M116 52V176M158 52V176"
        stroke={palette.line}
        strokeWidth={1.5}
      />
      <Circle cx={137} cy={64} r={6} fill={palette.action} />
      <Rect
        x={37}
        y={86}
        width={32}
        height={34}
        rx={6}
        fill={palette.attended}
      />
      <Rect
        x={79}
        y={122}
        width={32}
        height={42}
        rx={6}
        fill={palette.attended}
      />
      <Rect
        x={121}
        y={96}
        width={32}
        height={34}
        rx={6}
        fill={palette.scheduled}
      />
      <Rect
        x={163}
        y={128}
        width={32}
        height={28}
        rx={6}
        fill={palette.scheduled}
      />
    </>
  );
}

function MarkScene({ palette }: { palette: Palette }) {
  return (
    <>
      <Rect
        x={28}
        y={38}
        width={224}
        height={124}
        rx={12}
        fill={palette.field}
      />
      <Circle cx={62} cy={72} r={18} fill={palette.line} />
      <Path d="M94 65H176" stroke={palette.ink} strokeWidth={8} />
      <Path d="M93 82H146" stroke={palette.line} strokeWidth={6} />
      <Rect
        x={44}
        y={106}
        width={92}
        height={40}
        rx={10}
        fill={palette.attended}
      />
      <Path d="M78 126l9 9 16-18" stroke={palette.onStatus} strokeWidth={5} />
      <Rect
        x={145}
        y={107}
        width={90}
        height={38}
        rx={10}
        stroke={palette.outline}
        strokeWidth={2}
      />
      <Path
        d="M182 118l16 16m0-16l-16 16"
        stroke={palette.outline}
        strokeWidth={4}
      />
    </>
  );
}

function EarnScene({ palette }: { palette: Palette }) {
  const linePath = "M48 122L84 100L118 110L156 72L192 82L230 50";
  return (
    <>
      <Rect
        x={28}
        y={28}
        width={224}
        height={144}
        rx={12}
        fill={palette.field}
      />
      <Path
        d="M44 60H236M44 104H236M44 148H236"
        stroke={palette.line}
        strokeWidth={1.5}
      />
      <Path d={`${linePath}V148H48Z`} fill={palette.scheduled} opacity={0.2} />
      <Path d={linePath} stroke={palette.scheduled} strokeWidth={5} />
      <Circle cx={230} cy={50} r={9} fill={palette.action} />
    </>
  );
}

function BackUpScene({ palette }: { palette: Palette }) {
  return (
    <>
      <Rect
        x={36}
        y={28}
        width={88}
        height={144}
        rx={14}
        fill={palette.field}
        stroke={palette.outline}
        strokeWidth={3}
      />
      <Path
        d="M62 80V120M74 80V120M86 80V120M98 80V120"
        stroke={palette.ink}
        strokeWidth={5}
      />
      <Path d="M53 112L107 88" stroke={palette.action} strokeWidth={5} />
      <Path
        d="M138 100H168m-11-11l11 11-11 11"
        stroke={palette.outline}
        strokeWidth={4}
      />
      <Path
        d="M182 58H226L248 80V142H182Z"
        fill={palette.field}
        stroke={palette.outline}
        strokeWidth={3}
      />
      <Path
        d="M200 106l11 11 20-22"
        stroke={palette.attended}
        strokeWidth={6}
      />
    </>
  );
}

const SCENES = {
  plan: PlanScene,
  mark: MarkScene,
  earn: EarnScene,
  backUp: BackUpScene,
};

export function TourIllustration({
  topic,
}: {
  topic: (typeof TOUR_TOPICS)[number];
}) {
  const palette = usePalette();
  const Scene = SCENES[topic];
  return (
    <View
      aria-hidden
      className="w-full max-w-[340px]"
      style={{ aspectRatio: 280 / 200 }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 280 200">
        <Rect width={280} height={200} rx={20} fill={palette.card} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene palette={palette} />
        </G>
      </Svg>
    </View>
  );
}
