import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { FormSheet } from "@/components/form/FormSheet";
import { CourseFormFields } from "@/modules/courses/components/CourseFormFields";
import { type CourseInput, toCourseFormValues } from "@/modules/courses/model/courseForm";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { useCourseValidation } from "../../hooks/useCourseValidation";
import { applyCourseEdit } from "../../model/courseDetails";
import type { UpdateDraft } from "../../model/draft";
import type { Review } from "../../model/review";
import { SourceQuote } from "./SourceQuote";

interface CourseSheetProps {
  review: Review;
  updateDraft: UpdateDraft;
  onClose: () => void;
}

export function CourseSheet({ review, updateDraft, onClose }: CourseSheetProps): ReactElement {
  const { draft, target } = review;
  const { mutate } = useMutations();
  const { schema, errorMessage } = useCourseValidation(review);
  const shownCourse = target ?? draft.course;

  function submitCourse({ name, color, ...details }: CourseInput): void {
    // An import never renames or recolours an existing course, so those are ordinary edits.
    if (target) {
      mutate(buildUpdate("courses", target, { name, color }));
    }
    const course = target ? { ...draft.course, ...details } : { name, color, ...details };
    updateDraft((current) => applyCourseEdit(current, course));
  }

  return (
    <FormSheet
      title="Edit course"
      submitLabel="Done"
      initialValues={toCourseFormValues({
        ...draft.course,
        name: shownCourse.name,
        color: shownCourse.color,
      })}
      schema={schema}
      onSubmit={submitCourse}
      onClose={onClose}
    >
      {(form) => (
        <>
          {errorMessage ? <Banner tone="warning" icon="alert-circle" title={errorMessage} /> : null}
          <SourceQuote evidence={draft.extractedCourse} />
          <CourseFormFields form={form} />
        </>
      )}
    </FormSheet>
  );
}
