import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { joinDetails } from "@/lib/text";
import { useUser } from "@/sync/hooks";
import { COMPACT_FONT_SCALE, makeStyles, radius, space } from "@/theme";

import { EditProfileSheet } from "./EditProfileSheet";

const AVATAR_SIZE = 54;

export function ProfileRow(): ReactElement {
  const styles = useStyles();
  const { displayName, school } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  // Destructuring takes a whole code point, where indexing would split an emoji.
  const [initial] = displayName.toUpperCase();

  return (
    <>
      <Touchable
        aria-label={`Edit profile: ${joinDetails(displayName, school)}`}
        style={styles.row}
        onPress={() => setIsEditing(true)}
      >
        <View style={styles.avatar}>
          <Text variant="subtitle" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {initial}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {school || "Add your school"}
          </Text>
        </View>
        <Icon name="create-outline" />
      </Touchable>
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: 14 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
