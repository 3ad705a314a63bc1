import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { formatCount } from "@/lib/text";
import { useIsOnline } from "@/sync/hooks";
import { space } from "@/theme";

import type { SyllabusPicker } from "../hooks/useSyllabusPicker";
import type { SyllabusUpload } from "../hooks/useSyllabusUpload";
import { findPhotosError, MAX_PHOTO_COUNT } from "../model/uploadLimits";
import { PhotoGrid } from "./PhotoGrid";
import { UploadNotice } from "./UploadNotice";

interface PhotoEditorProps {
  picker: SyllabusPicker;
  upload: SyllabusUpload;
}

/** Lets the student add, order and remove photos before uploading them. */
export function PhotoEditor({ picker, upload }: PhotoEditorProps): ReactElement {
  const { photos, setPhotos, activeSource, openPicker } = picker;
  const isOnline = useIsOnline();
  const limitError = findPhotosError(photos);
  const canAdd = photos.length < MAX_PHOTO_COUNT && !activeSource;

  return (
    <>
      <ScreenScrollView>
        <SectionHeader title={`${photos.length} of ${MAX_PHOTO_COUNT} photos`} />
        <Text color="textSecondary" style={styles.hint}>
          Put the pages in order. Flat, well-lit pages read best.
        </Text>
        <PhotoGrid photos={photos} onChange={setPhotos} />
      </ScreenScrollView>
      <ScreenFooter>
        {limitError ? (
          <Banner
            tone="danger"
            icon="alert-circle"
            title="Remove some photos"
            message={limitError}
          />
        ) : (
          <UploadNotice pickerError={picker.error} uploadError={upload.error} />
        )}
        <View style={styles.sources}>
          <Button
            label="Camera"
            icon="camera"
            variant="tonal"
            isLoading={activeSource === "camera"}
            isDisabled={!canAdd}
            onPress={() => openPicker("camera")}
            style={styles.source}
          />
          <Button
            label="Library"
            icon="images"
            variant="tonal"
            isLoading={activeSource === "library"}
            isDisabled={!canAdd}
            onPress={() => openPicker("library")}
            style={styles.source}
          />
        </View>
        <Button
          label={`Upload ${formatCount(photos.length, "photo")}`}
          isDisabled={!isOnline || limitError !== undefined || activeSource !== undefined}
          onPress={() => upload.startUpload(photos)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -space.sm, marginBottom: space.lg, paddingHorizontal: space.xs },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  source: { flexGrow: 1 },
});
