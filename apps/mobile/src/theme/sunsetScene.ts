import type { ColorScheme } from "./theme";

interface SunsetSceneColors {
  /** Gradient stops, from the top of the screen to the horizon. */
  sky: readonly [string, string, string];
  sun: string;
  sea: string;
  reflection: string;
}

export const SUNSET_SCENE_COLORS: Record<ColorScheme, SunsetSceneColors> = {
  light: {
    sky: ["#FFDFAE", "#FFB184", "#F68A89"],
    sun: "#FFF3D6",
    sea: "#0B6B5D",
    reflection: "#FFD9A0",
  },
  dark: {
    sky: ["#1E1B36", "#6B3553", "#D9705A"],
    sun: "#FFD9A0",
    sea: "#0E3B35",
    reflection: "#FFB27A",
  },
};
