import type { ReactElement } from "react";

import { SelectField } from "@/components/form/SelectField";
import type { FieldBinding } from "@/components/form/useForm";
import { useCourseRows } from "@/sync/hooks";

import { listModuleOptions } from "../model/moduleOrder";

/** Chooses one of a course's modules. Renders nothing for a course without modules. */
export function ModuleField({
  courseId,
  ...binding
}: FieldBinding<string | null> & { courseId: string }): ReactElement | null {
  const modules = useCourseRows("modules", courseId);
  if (modules.length === 0) {
    return null;
  }
  return <SelectField label="Module" options={listModuleOptions(modules)} {...binding} />;
}
