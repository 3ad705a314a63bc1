import type { FlashListProps } from "@shopify/flash-list";
import type { ComponentProps, ReactElement } from "react";

import { RowGroupItem } from "../RowGroup";
import { SectionHeader } from "../SectionHeader";
import { ScreenList } from "./ScreenList";

type HeaderProps = ComponentProps<typeof SectionHeader>;

export interface ListSection<Row> extends HeaderProps {
  rows: readonly Row[];
}

type ListItem<Row> =
  | { type: "header"; key: string; header: HeaderProps }
  | { type: "row"; key: string; row: Row; index: number; isLast: boolean };

interface ScreenSectionListProps<Row> extends Pick<
  FlashListProps<unknown>,
  "refreshControl" | "onEndReached" | "ListHeaderComponent" | "ListFooterComponent"
> {
  sections: readonly ListSection<Row>[];
  renderRow: (row: Row, index: number) => ReactElement;
}

/** A virtualised list of titled row groups. A section without rows is omitted. */
export function ScreenSectionList<Row extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: ScreenSectionListProps<Row>): ReactElement {
  return (
    <ScreenList
      data={sections.flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      {...listProps}
      renderItem={({ item }) =>
        item.type === "header" ? (
          <SectionHeader {...item.header} />
        ) : (
          <RowGroupItem isFirst={item.index === 0} isLast={item.isLast}>
            {renderRow(item.row, item.index)}
          </RowGroupItem>
        )
      }
    />
  );
}

function flattenSection<Row extends { id: string }>({
  rows,
  ...header
}: ListSection<Row>): ListItem<Row>[] {
  const rowItems = rows.map((row, index): ListItem<Row> => {
    return { type: "row", key: row.id, row, index, isLast: index === rows.length - 1 };
  });
  return rows.length === 0 ? [] : [{ type: "header", key: header.title, header }, ...rowItems];
}
