import { StyleSheet } from "react-native";

import { type Theme, themes } from "./theme";
import { useTheme } from "./ThemeProvider";

/** Builds a style sheet once per colour scheme, and returns a hook that selects the active one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
