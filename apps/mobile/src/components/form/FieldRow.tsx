import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/theme";

const MIN_COLUMN_WIDTH = 132;

/** Places fields side by side, and stacks them when a large font scale leaves too little room. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const column = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: space.lg },
});
