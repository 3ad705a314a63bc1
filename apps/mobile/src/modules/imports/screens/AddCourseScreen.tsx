import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { MissingRowScreen } from "@/modules/courses/components/MissingRowScreen";
import { useRow } from "@/sync/hooks";

import { UploadProgress } from "../components/ImportProgress";
import { PhotoEditor } from "../components/PhotoEditor";
import { SourceChoices } from "../components/SourceChoices";
import { useDiscardPhotosGuard } from "../hooks/useDiscardPhotosGuard";
import { useSyllabusPicker } from "../hooks/useSyllabusPicker";
import { useSyllabusUpload } from "../hooks/useSyllabusUpload";
import { getFlowTitle } from "../model/importStatus";

export function AddCourseScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  const course = useRow("courses", courseId);
  const upload = useSyllabusUpload(courseId);
  const picker = useSyllabusPicker(upload);
  useDiscardPhotosGuard(picker, upload);

  if (courseId && !course) {
    return <MissingRowScreen itemName="course" />;
  }

  function renderStep(): ReactElement {
    if (upload.isUploading) {
      return <UploadProgress upload={upload} />;
    }
    if (picker.photos.length > 0) {
      return <PhotoEditor picker={picker} upload={upload} />;
    }
    return <SourceChoices course={course} picker={picker} upload={upload} />;
  }

  return (
    <Screen>
      <ScreenHeader title={getFlowTitle(courseId)} />
      {renderStep()}
    </Screen>
  );
}
