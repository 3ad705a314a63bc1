import { type ReactElement, useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { SUN_GRADIENT, useTheme } from "@/theme";

interface SunMarkProps {
  size: number;
  /** Defaults to the primary colour. Use the sunset colour where the mark stands for sunsets. */
  waterColor?: string;
}

/** The logo and the sunset symbol: a half sun over three lines of water. */
export function SunMark({ size, waterColor }: SunMarkProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={SUN_GRADIENT[0]} />
          <Stop offset={0.6} stopColor={SUN_GRADIENT[1]} />
          <Stop offset={1} stopColor={SUN_GRADIENT[2]} />
        </LinearGradient>
      </Defs>
      <Path d="M9 49a41 41 0 0 1 82 0z" fill={`url(#${gradientId})`} />
      <Path
        d="M4 62h92M23 75h54M40 88h20"
        stroke={waterColor ?? colors.primary}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
