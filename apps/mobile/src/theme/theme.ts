import { type Colors, darkColors, lightColors } from "./colors";
import { COURSE_PALETTE } from "./coursePalette";
import { createTones, type Tone, type ToneName } from "./tones";

export type ColorScheme = "light" | "dark";

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  shadows: { card: string; floating: string };
  /** Returns the tone for a course's `color`, or the neutral tone when there is no course. */
  getCourseTone: (color: string | undefined) => Tone;
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme("light", lightColors),
  dark: createTheme("dark", darkColors),
};

function createTheme(scheme: ColorScheme, colors: Colors): Theme {
  const tones = createTones(colors);
  return {
    scheme,
    colors,
    tones,
    shadows: {
      card: `0 4px 12px -2px ${colors.shadow}`,
      floating: `0 2px 6px ${colors.shadow}, 0 10px 24px ${colors.shadow}`,
    },
    getCourseTone: (color) =>
      COURSE_PALETTE.find((swatch) => swatch.light.foreground === color)?.[scheme] ?? tones.neutral,
  };
}
