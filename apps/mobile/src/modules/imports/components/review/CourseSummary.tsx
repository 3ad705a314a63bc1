import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { RowGroup } from "@/components/RowGroup";
import { useCoursesByStatus } from "@/modules/courses/hooks/useCoursesByStatus";

import { useCourseValidation } from "../../hooks/useCourseValidation";
import { changeTarget, selectDetails, type UpdateDraft } from "../../model/draft";
import type { Review } from "../../model/review";
import { describeCourse } from "../../model/reviewLabels";
import { CheckableRow } from "./CheckableRow";

const NEW_COURSE_LABEL = "A new course";

interface CourseSummaryProps {
  review: Review;
  updateDraft: UpdateDraft;
  onEdit: () => void;
}

/** The course that receives the items, and the choice of another one. */
export function CourseSummary({ review, updateDraft, onEdit }: CourseSummaryProps): ReactElement {
  const { draft, target, details } = review;
  const { currentCourses, pastCourses } = useCoursesByStatus();
  const { errorMessage } = useCourseValidation(review);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const courses = [...currentCourses, ...pastCourses];
  const newDetails = details.filter(({ value, storedValue }) => value !== storedValue);
  const isFlagged = !target && !draft.isCourseConfirmed && draft.extractedCourse.flagReason;

  function selectNewDetails(isChecked: boolean): void {
    const names = newDetails.map((detail) => detail.name);
    updateDraft((current) => selectDetails(current, names, isChecked));
  }

  return (
    <>
      <RowGroup>
        <CheckableRow
          title={target?.name ?? (draft.course.name || "Untitled course")}
          subtitle={describeCourse(review)}
          warning={errorMessage ?? (isFlagged ? "Check the course's name" : undefined)}
          checkboxLabel="Include course details"
          isChecked={newDetails.length === 0 || newDetails.some((detail) => detail.isChecked)}
          onCheck={newDetails.length > 0 ? selectNewDetails : undefined}
          onEdit={onEdit}
        />
        {courses.length > 0 && (
          <ListRow
            title="Save to"
            value={target ? "Your existing course" : NEW_COURSE_LABEL}
            onPress={() => setIsChoosingTarget(true)}
          />
        )}
      </RowGroup>
      {isChoosingTarget && (
        <OptionSheet
          title="Save to"
          options={[
            { value: null, label: NEW_COURSE_LABEL },
            ...courses.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={target?.id ?? null}
          onChange={(courseId) => updateDraft((current) => changeTarget(current, courseId))}
          onClose={() => setIsChoosingTarget(false)}
        />
      )}
    </>
  );
}
