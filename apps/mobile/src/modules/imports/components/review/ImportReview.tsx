import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ExtractedSyllabus, SyllabusImportSummary } from "@/api/generated";
import { confirmAction } from "@/components/overlays/confirmation";
import { goBack } from "@/lib/goBack";

import { useCourseValidation } from "../../hooks/useCourseValidation";
import { useDiscardImport } from "../../hooks/useDiscardImport";
import { useReview } from "../../hooks/useReview";
import { useSaveImport } from "../../hooks/useSaveImport";
import { type DraftItem, upsertItem } from "../../model/draft";
import { countCheckedItems } from "../../model/review";
import { CourseSheet } from "./CourseSheet";
import { ItemSheet } from "./ItemSheet";
import { ReviewFooter } from "./ReviewFooter";
import { ReviewList } from "./ReviewList";

interface ImportReviewProps {
  syllabusImport: SyllabusImportSummary;
  syllabus: ExtractedSyllabus;
}

export function ImportReview({ syllabusImport, syllabus }: ImportReviewProps): ReactElement {
  const { review: currentReview, updateDraft } = useReview(syllabusImport, syllabus);
  const save = useSaveImport(syllabusImport.id);
  const discard = useDiscardImport(syllabusImport.id);
  const [editedItem, setEditedItem] = useState<DraftItem>();
  const [isEditingCourse, setIsEditingCourse] = useState(false);
  const isSaving = save.isPending || save.isSuccess;
  // The saved rows are pulled before the screen closes, and would all show as duplicates.
  const review = isSaving ? save.variables : currentReview;
  const { errorMessage: courseError } = useCourseValidation(review);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard this import?",
      message: "Nothing will be saved, and the file you uploaded will be deleted.",
      confirmLabel: "Discard import",
      isDestructive: true,
    });
    if (isConfirmed) {
      discard.mutate(goBack);
    }
  }

  return (
    <>
      <View style={[styles.list, isSaving && styles.locked]}>
        <ReviewList
          review={review}
          updateDraft={updateDraft}
          onEditCourse={() => setIsEditingCourse(true)}
          onEditItem={setEditedItem}
        />
      </View>
      <ReviewFooter
        itemCount={countCheckedItems(review)}
        saveError={save.error}
        isSaving={isSaving}
        isDiscarding={discard.isPending}
        onSave={() => (courseError ? setIsEditingCourse(true) : save.mutate(review))}
        onDiscard={() => void confirmDiscard()}
      />
      {isEditingCourse && (
        <CourseSheet
          review={review}
          updateDraft={updateDraft}
          onClose={() => setIsEditingCourse(false)}
        />
      )}
      {editedItem && (
        <ItemSheet
          item={editedItem}
          entry={review.entries.find(({ item }) => item.id === editedItem.id)}
          onSubmit={(item) =>
            updateDraft((draft) => upsertItem(draft, { ...item, isConfirmed: true }))
          }
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  locked: { pointerEvents: "none" },
});
