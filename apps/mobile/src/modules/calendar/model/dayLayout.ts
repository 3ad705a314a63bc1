import { MINUTES_PER_DAY } from "@/lib/time";

/** A shorter item is drawn with this duration, so that its label fits and it can be pressed. */
const MIN_DRAWN_MINUTES = 30;

interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface Placement<Item> extends MinuteRange {
  item: Item;
  columnIndex: number;
  columnCount: number;
}

/** Places overlapping items side by side. `items` must be ordered by `startMinute`. */
export function layOutDay<Item extends MinuteRange>(items: readonly Item[]): Placement<Item>[] {
  const placements = items.map((item) => {
    const startMinute = Math.min(item.startMinute, MINUTES_PER_DAY - MIN_DRAWN_MINUTES);
    const endMinute = Math.max(item.endMinute, startMinute + MIN_DRAWN_MINUTES);
    return { item, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
  });
  return groupOverlappingRanges(placements).flatMap(assignColumns);
}

/** Groups ranges that overlap directly or through other ranges. */
function groupOverlappingRanges<Range extends MinuteRange>(ranges: Range[]): Range[][] {
  const groups: Range[][] = [];
  for (const range of ranges) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endMinute }) => endMinute > range.startMinute)) {
      lastGroup.push(range);
    } else {
      groups.push([range]);
    }
  }
  return groups;
}

function assignColumns<Item>(group: Placement<Item>[]): Placement<Item>[] {
  const columnEndMinutes: number[] = [];
  const placements = group.map((placement) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= placement.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = placement.endMinute;
    return { ...placement, columnIndex };
  });
  return placements.map((placement) => ({ ...placement, columnCount: columnEndMinutes.length }));
}
