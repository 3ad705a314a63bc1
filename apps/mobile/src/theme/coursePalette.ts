/** A course stores the light foreground of its swatch as `color`. */
export const COURSE_PALETTE = [
  {
    name: "Blue",
    light: { foreground: "#24529B", fill: "#E2EDFF" },
    dark: { foreground: "#A9C7FF", fill: "#1B2B47" },
  },
  {
    name: "Rose",
    light: { foreground: "#A82A56", fill: "#FDE6ED" },
    dark: { foreground: "#FFADC7", fill: "#42202D" },
  },
  {
    name: "Green",
    light: { foreground: "#0A6B58", fill: "#DCF4EC" },
    dark: { foreground: "#86DEC6", fill: "#14372F" },
  },
  {
    name: "Amber",
    light: { foreground: "#8F4E00", fill: "#FFEDD3" },
    dark: { foreground: "#FFC680", fill: "#3F2C12" },
  },
  {
    name: "Violet",
    light: { foreground: "#55459F", fill: "#ECE8FB" },
    dark: { foreground: "#C8BDFF", fill: "#2C2649" },
  },
  {
    name: "Cyan",
    light: { foreground: "#066674", fill: "#DDF3F7" },
    dark: { foreground: "#8ADBE8", fill: "#12353B" },
  },
  {
    name: "Olive",
    light: { foreground: "#56650E", fill: "#EDF4D2" },
    dark: { foreground: "#CBDD7E", fill: "#2C3313" },
  },
  {
    name: "Slate",
    light: { foreground: "#3E5463", fill: "#E6ECF1" },
    dark: { foreground: "#BCCBD6", fill: "#263038" },
  },
] as const;
