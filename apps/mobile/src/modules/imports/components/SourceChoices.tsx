import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { Course } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useIsOnline } from "@/sync/hooks";
import { space, useTheme } from "@/theme";

import type { PickerSource, SyllabusPicker } from "../hooks/useSyllabusPicker";
import type { SyllabusUpload } from "../hooks/useSyllabusUpload";
import { MAX_PDF_MEGABYTES, MAX_PHOTO_COUNT } from "../model/uploadLimits";
import { SyllabusHero } from "./SyllabusHero";
import { UploadNotice } from "./UploadNotice";

const SOURCES: { source: PickerSource; icon: IconName; title: string; subtitle: string }[] = [
  {
    source: "pdf",
    icon: "document-text",
    title: "Upload a PDF",
    subtitle: `Reads best · up to ${MAX_PDF_MEGABYTES} MB`,
  },
  {
    source: "library",
    icon: "images",
    title: "Choose photos",
    subtitle: `Up to ${MAX_PHOTO_COUNT} pages`,
  },
  { source: "camera", icon: "camera", title: "Take photos", subtitle: "For a syllabus on paper" },
];

interface SourceChoicesProps {
  /** The course to import into, if the student started from one. */
  course: Course | undefined;
  picker: SyllabusPicker;
  upload: SyllabusUpload;
}

export function SourceChoices({ course, picker, upload }: SourceChoicesProps): ReactElement {
  const { colors, tones } = useTheme();
  const isOnline = useIsOnline();
  const spinner = <ActivityIndicator color={colors.primary} />;

  return (
    <ScreenScrollView>
      <SyllabusHero
        title="Upload your syllabus"
        message={
          course
            ? `We'll find what's new or moved in ${course.name}.`
            : "We'll find the classes and deadlines. You check them before they're saved."
        }
      />
      <View style={styles.groups}>
        <UploadNotice
          pickerError={picker.error}
          uploadError={upload.error}
          onRetry={() => upload.startUpload(upload.files)}
        />
        <RowGroup>
          {SOURCES.map(({ source, ...row }) => (
            <ListRow
              key={source}
              {...row}
              trailing={picker.activeSource === source ? spinner : undefined}
              isDisabled={!isOnline || picker.activeSource !== undefined}
              onPress={() => picker.openPicker(source)}
            />
          ))}
        </RowGroup>
        {!course && (
          <RowGroup>
            <ListRow
              icon="create"
              iconTone={tones.neutral}
              title="Enter manually"
              subtitle="You can add a syllabus later"
              onPress={() => router.replace("/course/new")}
            />
          </RowGroup>
        )}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.md },
});
