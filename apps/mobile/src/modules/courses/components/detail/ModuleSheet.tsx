import type { ReactElement } from "react";

import type { CourseModule } from "@/api/generated";
import { DeleteButton } from "@/components/DeleteButton";
import { FormSheet } from "@/components/form/FormSheet";
import type { SubmitFailure } from "@/components/form/useForm";
import { useCourseRows } from "@/sync/hooks";
import { buildCreate, buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { type ModuleInput, moduleSchema, toModuleFormValues } from "../../model/moduleForm";
import { getNextPosition } from "../../model/moduleOrder";
import { ModuleFormFields } from "../ModuleFormFields";

interface ModuleSheetProps {
  courseId: string;
  /** Undefined for a new module. */
  courseModule: CourseModule | undefined;
  onClose: () => void;
}

export function ModuleSheet({ courseId, courseModule, onClose }: ModuleSheetProps): ReactElement {
  const { mutate, submit } = useMutations();
  const position = getNextPosition(useCourseRows("modules", courseId));

  function saveModule(input: ModuleInput): Promise<SubmitFailure | void> {
    return submit(
      courseModule
        ? buildUpdate("modules", courseModule, input)
        : buildCreate("modules", { ...input, courseId, position }),
    );
  }

  function deleteModule(moduleId: string): void {
    mutate(buildDelete("modules", moduleId));
    onClose();
  }

  return (
    <FormSheet
      title={courseModule ? "Edit module" : "New module"}
      initialValues={toModuleFormValues(courseModule ?? {})}
      schema={moduleSchema}
      onSubmit={saveModule}
      onClose={onClose}
      footer={
        courseModule && (
          <DeleteButton
            itemName="module"
            message="Its assignments and resources stay in the course."
            onDelete={() => deleteModule(courseModule.id)}
          />
        )
      }
    >
      {(form) => <ModuleFormFields form={form} />}
    </FormSheet>
  );
}
