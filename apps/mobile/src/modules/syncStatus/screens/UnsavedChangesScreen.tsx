import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Screen, ScreenNoticeContext } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { EmptyState } from "@/components/states/EmptyState";
import { Text } from "@/components/Text";
import { goBack } from "@/lib/goBack";
import { useSyncState } from "@/sync/hooks";
import type { Mutation } from "@/sync/model/mutation";
import { isRejected } from "@/sync/model/queue";
import { space } from "@/theme";

import { RejectedChangeCard } from "../components/RejectedChangeCard";
import { RowEditSheet, type SheetRowKey } from "../components/RowEditSheet";
import { OfflineNotice } from "../components/SyncNotice";

export function UnsavedChangesScreen(): ReactElement {
  const entries = useSyncState(({ queue }) => queue).filter(isRejected);
  const [editedRow, setEditedRow] = useState<SheetRowKey | null>(null);

  function openForm({ kind, type, rowId }: Mutation): void {
    switch (type) {
      case "user":
        return router.navigate(kind === "setLeadHours" ? "/settings/reminders" : "/profile");
      case "courses":
        return router.navigate({ pathname: "/course/[id]/edit", params: { id: rowId } });
      case "assignments":
        return router.navigate({ pathname: "/assignment/[id]/edit", params: { id: rowId } });
      default:
        return setEditedRow({ type, rowId });
    }
  }

  // The usual notice would link to this screen.
  return (
    <ScreenNoticeContext value={<OfflineNotice />}>
      <Screen>
        <ScreenHeader />
        {entries.length === 0 ? (
          <EmptyState
            icon="checkmark-done"
            title="Nothing to fix"
            message="No changes need your attention."
            action={{ label: "Done", onPress: goBack }}
          />
        ) : (
          <ScreenScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title" style={styles.text}>
              Changes that couldn't be saved
            </Text>
            <Text color="textSecondary" style={styles.text}>
              These are only on this phone until you fix them.
            </Text>
            {entries.map((entry) => (
              <RejectedChangeCard
                key={entry.id}
                entry={entry}
                onEdit={() => openForm(entry.mutation)}
              />
            ))}
          </ScreenScrollView>
        )}
        {editedRow && <RowEditSheet {...editedRow} onClose={() => setEditedRow(null)} />}
      </Screen>
    </ScreenNoticeContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.sm },
  text: { paddingHorizontal: space.xs },
});
