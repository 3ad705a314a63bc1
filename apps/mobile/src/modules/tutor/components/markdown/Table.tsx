import type { Tokens } from "marked";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native";

import { makeStyles, space } from "@/theme";

import { estimateColumnWidths, sumWidths } from "../../model/markdown/tableColumns";
import { InlineText } from "./InlineText";
import { Panel } from "./Panel";

const FONT_SIZE = 15;
const CELL_PADDING = 7;

/** A table that fills the line, and scrolls when its columns cannot get any narrower. */
export function Table({ token }: { token: Tokens.Table }): ReactElement {
  const styles = useStyles();
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  const columns = estimateColumnWidths(token).map(({ minimum, unwrapped }) => ({
    width: minimum * fontSize + 2 * CELL_PADDING,
    flexGrow: unwrapped,
  }));
  const width = sumWidths(columns.map((column) => column.width)) + 2 * CELL_PADDING;

  return (
    <Panel>
      <ScrollView horizontal contentContainerStyle={styles.growing}>
        <View role="table" style={[styles.growing, { width }]}>
          {[token.header, ...token.rows].map((cells, index) => (
            <TableRow key={index} cells={cells} columns={columns} isHeader={index === 0} />
          ))}
        </View>
      </ScrollView>
    </Panel>
  );
}

interface TableRowProps {
  cells: Tokens.TableCell[];
  columns: ViewStyle[];
  isHeader: boolean;
}

function TableRow({ cells, columns, isHeader }: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={isHeader ? "columnheader" : "cell"}
          style={[styles.cell, columns[index]]}
        >
          <InlineText
            tokens={cell.tokens}
            variant={isHeader ? "captionStrong" : "chat"}
            color={isHeader ? "primary" : "text"}
            style={[!isHeader && styles.bodyText, { textAlign: cell.align ?? undefined }]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  growing: { flexGrow: 1 },
  row: { flexDirection: "row", paddingHorizontal: CELL_PADDING },
  headerRow: { backgroundColor: colors.primaryContainer },
  bodyRow: { borderTopWidth: 1, borderColor: colors.outline },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: space.sm + 1 },
  bodyText: { fontSize: FONT_SIZE, lineHeight: 22 },
}));
