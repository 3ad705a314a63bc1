import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { makeStyles, radius, space } from "@/theme";

import { Touchable } from "./Touchable";

interface CardProps extends Pick<ViewProps, "children" | "style" | "aria-label"> {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable style={[styles.card, style]} onPress={() => onPress()} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
