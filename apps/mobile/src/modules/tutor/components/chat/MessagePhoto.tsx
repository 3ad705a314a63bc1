import { Image, type ImageSource } from "expo-image";
import { type ReactElement, useMemo, useState } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Touchable } from "@/components/Touchable";
import { useApiClient } from "@/session/hooks";
import { makeStyles, radius, useTheme } from "@/theme";

import type { Exchange } from "../../model/exchanges";

const THUMBNAIL_WIDTH = 200;
const MAX_ZOOM_SCALE = 4;

type MessagePhotoProps = Pick<Exchange, "messageId" | "photoUri">;

/** A thumbnail that opens the whole photo. */
export function MessagePhoto({ messageId, photoUri }: MessagePhotoProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const source = usePhotoSource({ messageId, photoUri });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label="View photo" style={styles.thumbnail} onPress={() => setIsOpen(true)}>
        <Icon name="image" size={28} />
        <Image source={source} recyclingKey={messageId} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isOpen && (
        <Modal animationType="fade" statusBarTranslucent onRequestClose={() => setIsOpen(false)}>
          <Screen tint={colors.background}>
            <ScreenHeader title="Photo" onBack={() => setIsOpen(false)} />
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.viewer}>
              <Image alt="Your photo" source={source} contentFit="contain" style={styles.viewer} />
            </ScrollView>
          </Screen>
        </Modal>
      )}
    </>
  );
}

function usePhotoSource({ messageId, photoUri }: MessagePhotoProps): ImageSource {
  const { instance } = useApiClient();
  return useMemo(() => {
    if (photoUri) {
      return { uri: photoUri };
    }
    return {
      uri: instance.getUri({ url: `/messages/${messageId}/photo` }),
      headers: { Authorization: instance.defaults.headers.Authorization as string },
    };
  }, [instance, messageId, photoUri]);
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  viewer: { flex: 1 },
}));
