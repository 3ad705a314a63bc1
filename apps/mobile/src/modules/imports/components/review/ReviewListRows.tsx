import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SectionHeader } from "@/components/SectionHeader";
import { TextButton } from "@/components/TextButton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { space } from "@/theme";

import { type CourseDetail, formatDetailValue } from "../../model/courseDetails";
import { type ItemType, selectDetails, selectItems, type UpdateDraft } from "../../model/draft";
import type { ReviewEntry } from "../../model/review";
import { DUPLICATE_TAG, type EntryTag, ITEM_NOUNS } from "../../model/reviewLabels";
import { CheckableRow } from "./CheckableRow";

interface HeaderRowProps {
  title: string;
  entries: ReviewEntry[];
  updateDraft: UpdateDraft;
}

export function HeaderRow({ title, entries, updateDraft }: HeaderRowProps): ReactElement {
  const hasChecked = entries.some((entry) => entry.isChecked);
  // "Select all" skips duplicates, which would be saved a second time.
  const affectedEntries = entries.filter((entry) => hasChecked || !entry.isDuplicate);
  const itemIds = affectedEntries.map((entry) => entry.item.id);
  const label = hasChecked ? "Clear all" : "Select all";
  const action = {
    label,
    accessibilityLabel: `${label} ${title.toLowerCase()}`,
    onPress: () => updateDraft((draft) => selectItems(draft, itemIds, !hasChecked)),
  };

  return <SectionHeader title={title} action={itemIds.length > 1 ? action : undefined} />;
}

interface AddRowProps {
  type: ItemType;
  isSectionEmpty: boolean;
  onPress: () => void;
}

export function AddRow({ type, isSectionEmpty, onPress }: AddRowProps): ReactElement {
  const label = `Add ${ITEM_NOUNS[type]}`;
  return (
    <TextButton
      icon="add"
      label={isSectionEmpty ? `None found. ${label}` : label}
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

interface DetailRowProps {
  detail: CourseDetail;
  updateDraft: UpdateDraft;
  onEdit: () => void;
}

export function DetailRow({ detail, updateDraft, onEdit }: DetailRowProps): ReactElement {
  const settings = useTimeSettings();
  const { name, label, value, storedValue, isChecked } = detail;

  function listTags(): EntryTag[] {
    if (storedValue === null) {
      return [];
    }
    const replacement = `Replaces ${formatDetailValue(name, storedValue, settings)}`;
    return [storedValue === value ? DUPLICATE_TAG : { label: replacement, tone: "warning" }];
  }

  return (
    <CheckableRow
      title={label}
      subtitle={formatDetailValue(name, value, settings)}
      tags={listTags()}
      isChecked={isChecked}
      onCheck={(selection) => updateDraft((draft) => selectDetails(draft, [name], selection))}
      onEdit={onEdit}
    />
  );
}

const styles = StyleSheet.create({
  // The icon and the label align with the checkboxes and the titles above them.
  addButton: { justifyContent: "flex-start", gap: 14, paddingLeft: 18, paddingRight: space.md },
});
