import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/TextButton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { space } from "@/theme";

import { type DraftItem, type UpdateDraft, upsertItem } from "../../model/draft";
import { listQuickFixes } from "../../model/quickFixes";
import type { ReviewEntry } from "../../model/review";
import {
  describeEntry,
  FLAG_REASON_LABELS,
  getItemTitle,
  listEntryTags,
} from "../../model/reviewLabels";
import { CheckableRow } from "./CheckableRow";
import { DeadlineChips } from "./DeadlineChips";
import { SourceQuote } from "./SourceQuote";

// The entry is spread into the props: it is rebuilt on each change, while its values are stable.
interface EntryRowProps extends ReviewEntry {
  updateDraft: UpdateDraft;
  onEdit: (item: DraftItem) => void;
}

export const EntryRow = memo(function EntryRow({
  updateDraft,
  onEdit,
  ...entry
}: EntryRowProps): ReactElement {
  const settings = useTimeSettings();
  const { item, isChecked, flagReason } = entry;
  const title = getItemTitle(item);
  const quickFixes = listQuickFixes(entry, settings);
  const hasChips = flagReason !== null && item.type === "assignments";

  function replaceItem(changedItem: DraftItem): void {
    updateDraft((draft) => upsertItem(draft, changedItem));
  }

  return (
    <CheckableRow
      title={title}
      subtitle={hasChips && !entry.isTimeMissing ? undefined : describeEntry(entry, settings)}
      warning={flagReason ? FLAG_REASON_LABELS[flagReason] : undefined}
      tags={listEntryTags(entry, settings)}
      isChecked={isChecked}
      onCheck={(selection) => replaceItem({ ...item, selection })}
      onEdit={() => onEdit(item)}
    >
      {quickFixes.length > 0 && (
        <>
          {flagReason && <SourceQuote evidence={item.extracted} />}
          {hasChips && (
            <View style={styles.chips}>
              <DeadlineChips
                assignment={item.fields}
                onChange={(fields) => replaceItem({ ...item, fields })}
              />
            </View>
          )}
          <View style={styles.fixes}>
            {quickFixes.map(({ label, result }) => (
              <TextButton
                key={label}
                label={label}
                accessibilityLabel={`${title}: ${label}`}
                onPress={() => replaceItem(result)}
              />
            ))}
          </View>
        </>
      )}
    </CheckableRow>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  // A text button's touch target already provides the vertical spacing.
  fixes: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl, marginVertical: -space.sm },
});
