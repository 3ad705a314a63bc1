export { applyOpacity, type ColorRole, SUN_GRADIENT } from "./colors";
export { COURSE_PALETTE } from "./coursePalette";
export { makeStyles } from "./makeStyles";
export { COMPACT_FONT_SCALE, durationMs, radius, size, space } from "./metrics";
export { type Appearance, ThemeProvider, useAppearance, useTheme } from "./ThemeProvider";
export type { Tone, ToneName } from "./tones";
export { fontFamily, type TextVariant, typography } from "./typography";
