import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Resource } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { openLink } from "@/components/openLink";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { space, type Tone } from "@/theme";

import { formatLink, isWebLink } from "../../model/links";
import { itemRowStyles } from "./itemRowStyles";

const MAX_NOTE_LINE_COUNT = 6;

interface ResourceRowProps {
  resource: Resource;
  tone: Tone;
  onEdit: () => void;
}

/** A press opens the resource's link, or its editor when it has none. */
export function ResourceRow({ resource, tone, onEdit }: ResourceRowProps): ReactElement {
  const { title, url, note } = resource;
  const link = url !== null && isWebLink(url) ? url : undefined;

  return (
    <View style={styles.row}>
      <Touchable
        role={link ? "link" : "button"}
        onPress={() => (link ? openLink(link) : onEdit())}
        style={[itemRowStyles.row, styles.content]}
      >
        <IconTile icon={link ? "link" : "document-text"} tone={tone} />
        <View style={itemRowStyles.body}>
          <Text variant="rowTitle">{title}</Text>
          {link ? (
            <Text variant="caption" numberOfLines={1} style={{ color: tone.foreground }}>
              {formatLink(link)}
            </Text>
          ) : null}
          {note ? (
            <Text variant="caption" color="textSecondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
              {note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.editButton}>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={`Edit ${title}`}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1, paddingRight: 0 },
  editButton: { paddingTop: space.sm, paddingHorizontal: space.xs },
});
