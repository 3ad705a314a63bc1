import type { ReactElement } from "react";

import type { Resource } from "@/api/generated";
import { DeleteButton } from "@/components/DeleteButton";
import { FormSheet } from "@/components/form/FormSheet";
import type { SubmitFailure } from "@/components/form/useForm";
import { buildCreate, buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import {
  type ResourceInput,
  resourceWithModuleSchema,
  toResourceFormValues,
} from "../../model/resourceForm";
import { ModuleField } from "../ModuleField";
import { ResourceFormFields } from "../ResourceFormFields";

interface ResourceSheetProps {
  courseId: string;
  /** Undefined for a new resource. */
  resource: Resource | undefined;
  onClose: () => void;
}

export function ResourceSheet({ courseId, resource, onClose }: ResourceSheetProps): ReactElement {
  const { mutate, submit } = useMutations();

  function saveResource(
    input: ResourceInput & Pick<Resource, "moduleId">,
  ): Promise<SubmitFailure | void> {
    return submit(
      resource
        ? buildUpdate("resources", resource, input)
        : buildCreate("resources", { ...input, courseId }),
    );
  }

  function deleteResource(resourceId: string): void {
    mutate(buildDelete("resources", resourceId));
    onClose();
  }

  return (
    <FormSheet
      title={resource ? "Edit resource" : "New resource"}
      initialValues={{
        ...toResourceFormValues(resource ?? {}),
        moduleId: resource?.moduleId ?? null,
      }}
      schema={resourceWithModuleSchema}
      onSubmit={saveResource}
      onClose={onClose}
      footer={
        resource && (
          <DeleteButton
            itemName="resource"
            message={`“${resource.title}” will be removed from this course.`}
            onDelete={() => deleteResource(resource.id)}
          />
        )
      }
    >
      {(form) => (
        <>
          <ResourceFormFields form={form} />
          <ModuleField courseId={courseId} {...form.bindField("moduleId")} />
        </>
      )}
    </FormSheet>
  );
}
