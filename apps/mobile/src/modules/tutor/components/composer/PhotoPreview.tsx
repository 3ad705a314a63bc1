import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { makeStyles, radius, size, space, useTheme } from "@/theme";

const PREVIEW_SIZE = 80;

export function PhotoPreview(props: { uri: string; onRemove: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.preview}>
      <Image accessible alt="Attached photo" source={{ uri: props.uri }} style={styles.image} />
      <Touchable aria-label="Remove photo" style={styles.removeButton} onPress={props.onRemove}>
        <View style={styles.badge}>
          <Icon name="close" size={16} color={colors.surface} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { alignSelf: "flex-start", margin: space.sm, marginBottom: space.xs },
  image: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  removeButton: {
    position: "absolute",
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "flex-end",
    padding: space.xs,
  },
  badge: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.text },
}));
