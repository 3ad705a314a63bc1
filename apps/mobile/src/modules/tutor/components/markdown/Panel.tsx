import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { makeStyles, radius } from "@/theme";

/** The frame of a formula, a code block or a table. */
export function Panel({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    overflow: "hidden",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
