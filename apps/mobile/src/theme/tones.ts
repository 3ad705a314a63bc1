import type { Colors } from "./colors";

/** A foreground colour and a fill on which it has a contrast of at least 5:1. */
export interface Tone {
  foreground: string;
  fill: string;
}

export type ToneName = "primary" | "neutral" | "danger" | "warning" | "sunset";

export function createTones(colors: Colors): Record<ToneName, Tone> {
  return {
    primary: { foreground: colors.primary, fill: colors.primaryContainer },
    neutral: { foreground: colors.textSecondary, fill: colors.outline },
    danger: { foreground: colors.danger, fill: colors.dangerContainer },
    warning: { foreground: colors.warning, fill: colors.warningContainer },
    sunset: { foreground: colors.sunset, fill: colors.sunsetContainer },
  };
}
