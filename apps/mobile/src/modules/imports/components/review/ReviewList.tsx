import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenList } from "@/components/layout/ScreenList";
import { RowGroupItem } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { createId } from "@/lib/createId";
import { space } from "@/theme";

import { createBlankItem } from "../../model/createBlankItem";
import type { DraftItem, ItemType, UpdateDraft } from "../../model/draft";
import type { Review } from "../../model/review";
import {
  listFilterOptions,
  listReviewRows,
  type ReviewFilter,
  type ReviewRow,
} from "../../model/reviewRows";
import { CourseSummary } from "./CourseSummary";
import { EntryRow } from "./EntryRow";
import { FilterChips } from "./FilterChips";
import { PastItemsBanner } from "./PastItemsBanner";
import { AddRow, DetailRow, HeaderRow } from "./ReviewListRows";

interface ReviewListProps {
  review: Review;
  updateDraft: UpdateDraft;
  onEditCourse: () => void;
  onEditItem: (item: DraftItem) => void;
}

export function ReviewList({
  review,
  updateDraft,
  onEditCourse,
  onEditItem,
}: ReviewListProps): ReactElement {
  const { today } = useTimeSettings();
  const [chosenFilter, setChosenFilter] = useState<ReviewFilter>("all");
  const filterOptions = listFilterOptions(review);
  // Confirming the last flagged item removes that filter.
  const filter = filterOptions.find((option) => option.filter === chosenFilter)?.filter ?? "all";
  const rows = useMemo(() => listReviewRows(review, filter), [review, filter]);

  function addItem(type: ItemType): void {
    onEditItem(createBlankItem(type, { id: createId(), course: review.draft.course, today }));
  }

  function renderContent(row: ReviewRow): ReactElement {
    switch (row.kind) {
      case "header":
        return <HeaderRow title={row.title} entries={row.entries} updateDraft={updateDraft} />;
      case "entry":
        return <EntryRow {...row.entry} updateDraft={updateDraft} onEdit={onEditItem} />;
      case "add":
        return (
          <AddRow type={row.type} isSectionEmpty={row.isFirst} onPress={() => addItem(row.type)} />
        );
      case "detail":
        return <DetailRow detail={row.detail} updateDraft={updateDraft} onEdit={onEditCourse} />;
    }
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === "header" ? (
          renderContent(row)
        ) : (
          <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderContent(row)}
          </RowGroupItem>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary" align="center">
            We can misread a date, so look over each one.
          </Text>
          <CourseSummary review={review} updateDraft={updateDraft} onEdit={onEditCourse} />
          <PastItemsBanner review={review} updateDraft={updateDraft} />
          <FilterChips options={filterOptions} value={filter} onChange={setChosenFilter} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
