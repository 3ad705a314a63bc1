import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { fontFamily } from "@/theme";

import type { BlockLabel } from "../../model/labels";
import { GRID_LINE_HEIGHT, GridText } from "./GridText";

const MAX_TITLE_LINE_COUNT = 3;
const VERTICAL_PADDING = 3;

interface BlockLabelProps extends BlockLabel {
  color: string;
  blockHeight: number;
}

/** One word a line, because automatic wrapping in so narrow a column breaks inside words. */
export function StackedBlockLabel({
  title,
  location,
  color,
  blockHeight,
}: BlockLabelProps): ReactElement {
  const lineCount = Math.floor((blockHeight - 2 * VERTICAL_PADDING) / GRID_LINE_HEIGHT);
  const words = title.split(" ").slice(0, Math.min(lineCount, MAX_TITLE_LINE_COUNT));

  return (
    <View style={styles.stack}>
      {words.map((word, index) => (
        <GridText key={index} style={[styles.title, { color }]}>
          {word}
        </GridText>
      ))}
      {lineCount > words.length && (
        <GridText style={[styles.location, { color }]}>{location}</GridText>
      )}
    </View>
  );
}

/** Runs down a block that shares its column and is too narrow for a word. */
export function RotatedBlockLabel({ title, color, blockHeight }: BlockLabelProps): ReactElement {
  return (
    <View style={styles.center}>
      <View style={[styles.rotated, { width: blockHeight - VERTICAL_PADDING }]}>
        <GridText style={[styles.rotatedTitle, { color }]}>{title}</GridText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingVertical: VERTICAL_PADDING },
  title: { fontFamily: fontFamily.bold },
  location: { fontFamily: fontFamily.medium, fontSize: 10 },
  center: { flex: 1, alignItems: "center", justifyContent: "center" },
  rotated: { transform: [{ rotate: "90deg" }] },
  rotatedTitle: { fontSize: 9.5 },
});
