import type { ReactElement } from "react";

import { ChipField } from "@/components/form/ChipField";
import { SelectField } from "@/components/form/SelectField";
import type { FieldBinding } from "@/components/form/useForm";

import { useCourseOptions } from "../hooks/useCourseOptions";

const MAX_CHIP_COUNT = 6;

export function CourseField({ value, onChange, error }: FieldBinding<string | null>): ReactElement {
  const options = useCourseOptions(value);

  function selectCourse(courseId: string | null): void {
    if (courseId !== value) {
      onChange(courseId);
    }
  }

  const field = { label: "Course", options, value, error, onChange: selectCourse };
  return options.length <= MAX_CHIP_COUNT ? <ChipField {...field} /> : <SelectField {...field} />;
}
