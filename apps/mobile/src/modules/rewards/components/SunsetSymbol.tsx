import type { ReactElement } from "react";

import { SunMark } from "@/components/SunMark";
import { useTheme } from "@/theme";

/** The sun mark in the colour that stands for sunsets. */
export function SunsetSymbol({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return <SunMark size={size} waterColor={colors.sunset} />;
}
