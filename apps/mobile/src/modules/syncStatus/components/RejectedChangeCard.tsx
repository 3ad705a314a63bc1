import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { confirmAction } from "@/components/overlays/confirmation";
import { showToast } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { formatCount } from "@/lib/text";
import { useSyncEngine, useSyncState } from "@/sync/hooks";
import type { Mutation } from "@/sync/model/mutation";
import { findRow, type Planner } from "@/sync/model/planner";
import { findDependents, isRejected } from "@/sync/model/queue";
import type { RejectedMutation } from "@/sync/model/queuedMutation";
import { makeStyles, space, useTheme } from "@/theme";

import { describeMutation, describeRejection } from "../model/descriptions";

interface RejectedChangeCardProps {
  entry: RejectedMutation;
  onEdit: () => void;
}

export function RejectedChangeCard({ entry, onEdit }: RejectedChangeCardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const engine = useSyncEngine();
  const canEdit = useSyncState(({ planner }) => hasEditableValues(entry.mutation, planner));
  const dependentCount = useSyncState(({ queue }) => findDependents(queue, entry).length);
  const description = describeMutation(entry.mutation);
  const title = entry.rowName ?? description;
  const dependents = formatCount(dependentCount, "related change");

  async function retryChange(): Promise<void> {
    await engine.retryEntry(entry.id);
    if (engine.getState().queue.some((other) => other.id === entry.id && isRejected(other))) {
      showToast({ message: "That still couldn't be saved.", isError: true });
    }
  }

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: `It will be undone on this phone${dependentCount > 0 ? `, along with ${dependents}` : ""}.`,
      confirmLabel: "Discard change",
      isDestructive: true,
    });
    if (isConfirmed) {
      engine.store.discardEntries([entry.id]);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="alert-circle" tone={tones.warning} />
        <View style={styles.titles}>
          <Text variant="heading">{title}</Text>
          {entry.rowName !== null && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
      </View>
      <Text>{describeRejection(entry.delivery.rejection)}</Text>
      {dependentCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {dependents} will be saved with it.
        </Text>
      )}
      <View style={styles.actions}>
        {canEdit && (
          <TextButton
            icon="create"
            label="Edit"
            accessibilityLabel={`Edit ${title}`}
            onPress={onEdit}
          />
        )}
        <TextButton
          icon="refresh"
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          onPress={() => void retryChange()}
        />
        <TextButton
          icon="trash"
          label="Discard"
          accessibilityLabel={`Discard ${title}`}
          color="danger"
          onPress={() => void discardChange()}
        />
      </View>
    </Card>
  );
}

function hasEditableValues({ kind, type, rowId }: Mutation, planner: Planner): boolean {
  if (type === "user") {
    return true;
  }
  return (kind === "create" || kind === "update") && findRow(planner, type, rowId) !== undefined;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, paddingBottom: space.xs },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  titles: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: space.lg,
    marginTop: space.xs,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
