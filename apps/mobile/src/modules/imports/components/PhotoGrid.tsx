import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Tag } from "@/components/Tag";
import type { PickedFile } from "@/services/FileService";
import { makeStyles, size, space, useTheme } from "@/theme";

const CELL_PADDING = space.md / 2;

interface PhotoGridProps {
  photos: readonly PickedFile[];
  onChange: (photos: readonly PickedFile[]) => void;
}

export function PhotoGrid({ photos, onChange }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();

  function movePhoto(photo: PickedFile, toIndex: number): void {
    const others = photos.filter((other) => other !== photo);
    onChange([...others.slice(0, toIndex), photo, ...others.slice(toIndex)]);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Animated.View key={photo.uri} layout={LinearTransition} style={styles.cell}>
          <Card style={styles.card}>
            <Image
              source={{ uri: photo.uri }}
              alt={`Photo of page ${index + 1}`}
              contentPosition="top"
              style={styles.photo}
            />
            <View style={styles.number}>
              <Tag label={`Page ${index + 1}`} tone={tones.primary} size="large" />
            </View>
            <View style={styles.actions}>
              <IconButton
                variant="plain"
                icon="arrow-back"
                label={`Move page ${index + 1} earlier`}
                isDisabled={index === 0}
                onPress={() => movePhoto(photo, index - 1)}
              />
              <IconButton
                variant="plain"
                icon="trash"
                label={`Remove page ${index + 1}`}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
              <IconButton
                variant="plain"
                icon="arrow-forward"
                label={`Move page ${index + 1} later`}
                isDisabled={index === photos.length - 1}
                onPress={() => movePhoto(photo, index + 1)}
              />
            </View>
          </Card>
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "50%", padding: CELL_PADDING },
  card: { padding: 0, overflow: "hidden" },
  photo: { aspectRatio: 1, backgroundColor: colors.outline },
  number: { position: "absolute", right: space.sm, bottom: size.touchTarget + space.sm },
  actions: {
    flexDirection: "row",
    justifyContent: "space-between",
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
