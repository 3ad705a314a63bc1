export const lightColors = {
  primary: "#0B6B5D",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D6ECE5",
  background: "#F7FAF8",
  surface: "#FFFFFF",
  text: "#16221F",
  textSecondary: "#55635F",
  outline: "#E0EAE6",
  controlOff: "#86958F",
  danger: "#BE2A2A",
  dangerContainer: "#FDECEA",
  warning: "#7A5600",
  warningContainer: "#FFF1C2",
  warningMark: "#F2C230",
  sunset: "#A8430F",
  sunsetContainer: "#FFEBD9",
  sunsetMark: "#FF8A5B",
  scrim: "#0C121173",
  shadow: "#0B3D3414",
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  primary: "#6FD3BC",
  onPrimary: "#06231D",
  primaryContainer: "#17352F",
  background: "#0C1211",
  surface: "#151D1B",
  text: "#E8F0ED",
  textSecondary: "#9FB0AB",
  outline: "#26322F",
  controlOff: "#6B7B76",
  danger: "#FF8F87",
  dangerContainer: "#3A1B1A",
  warning: "#F5CF6B",
  warningContainer: "#382E10",
  warningMark: "#F2C230",
  sunset: "#FFB27A",
  sunsetContainer: "#3A2414",
  sunsetMark: "#FF8A5B",
  scrim: "#000000A6",
  shadow: "#00000040",
};

/** The sun's gradient stops, from top to bottom. */
export const SUN_GRADIENT = ["#FFC56B", "#FF8A5B", "#EE5D7A"] as const;

/** Returns the six-digit hex `color` with an `opacity` between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, "0")}`;
}
