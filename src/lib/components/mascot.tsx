import { type ReactElement, use } from "react";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

import type { ColorScheme } from "@/src/lib/theme/palette";
import { ColorSchemeContext, useColors } from "@/src/lib/theme/theme";

export type MascotMood = "curious" | "happy" | "sad";

interface MascotProps {
  size?: number;
  mood?: MascotMood;
}

const EYE_COLOR = "#1e1e34";
const FACE_COLOR = "#ebd1ff";
const BODY_COLORS: Record<ColorScheme, string> = { light: "#1e1e34", dark: "#4a4a78" };
const CLOSED_EYE_PATHS = {
  happy: "M34 54q6-9 12 0M66 55q8-12 16 0",
  sad: "M34 50q6 7 12 0M66 49q8 9 16 0",
};

/** Gewu's robot with its magnifier. */
export function Mascot({ size = 128, mood = "curious" }: MascotProps): ReactElement {
  const { accentFill, onAccentFill, divider } = useColors();
  const bodyColor = BODY_COLORS[use(ColorSchemeContext)];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128">
      <Ellipse cx={62} cy={117} rx={40} ry={5} fill={divider} />
      <Rect x={37} y={78} width={46} height={38} rx={13} fill={bodyColor} />
      <Circle cx={60} cy={98} r={4.5} fill={accentFill} />
      <Rect x={58} y={12} width={4} height={14} fill={bodyColor} />
      <Circle cx={60} cy={11} r={6} fill={accentFill} />
      <Rect x={18} y={23} width={82} height={59} rx={21} fill={bodyColor} />
      <Rect x={27} y={35} width={62} height={35} rx={15} fill={FACE_COLOR} />
      <Path d="M90 69l23 27" stroke={accentFill} strokeWidth={9} strokeLinecap="round" />
      <Circle cx={74} cy={52} r={20} fill={onAccentFill} stroke={accentFill} strokeWidth={6} />
      {mood === "curious" ? (
        <>
          <Circle cx={41} cy={52} r={5} fill={EYE_COLOR} />
          <Circle cx={74} cy={52} r={9.5} fill={EYE_COLOR} />
          <Circle cx={77.5} cy={48.5} r={3} fill={onAccentFill} />
        </>
      ) : (
        <Path
          d={CLOSED_EYE_PATHS[mood]}
          fill="none"
          stroke={EYE_COLOR}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
