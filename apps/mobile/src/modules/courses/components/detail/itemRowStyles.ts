import { StyleSheet } from "react-native";

import { size, space } from "@/theme";

/** The layout of a row whose text may be much taller than its tile. */
export const itemRowStyles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  body: { flex: 1, justifyContent: "center" },
  accessory: { height: size.iconTile, justifyContent: "center" },
});
