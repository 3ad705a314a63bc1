import { useLocalSearchParams, useNavigation } from "expo-router";
import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated";
import { FormScreen } from "@/components/form/FormScreen";
import { useForm } from "@/components/form/useForm";
import { goBack } from "@/lib/goBack";
import { CourseField } from "@/modules/courses/components/CourseField";
import { MissingRowScreen } from "@/modules/courses/components/MissingRowScreen";
import { ModuleField } from "@/modules/courses/components/ModuleField";
import { useRow } from "@/sync/hooks";

import { AssignmentFormFields } from "../components/AssignmentFormFields";
import { useAssignmentEditConfig } from "../hooks/useAssignmentEditConfig";

export function AssignmentEditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assignment = useRow("assignments", id);
  return assignment ? (
    <AssignmentEditor assignment={assignment} />
  ) : (
    <MissingRowScreen itemName="assignment" />
  );
}

function AssignmentEditor({ assignment }: { assignment: Assignment }): ReactElement {
  const navigation = useNavigation();
  const config = useAssignmentEditConfig(assignment);
  const form = useForm({
    ...config,
    onSubmit: async (input) => {
      const failure = await config.onSubmit(input);
      // The student may have pressed Back while the form waited for the server.
      if (!failure && navigation.isFocused()) {
        goBack();
      }
      return failure;
    },
  });
  const { courseId } = form.values;

  return (
    <FormScreen title="Edit assignment" form={form}>
      <AssignmentFormFields form={form}>
        <CourseField
          {...form.bindField("courseId")}
          onChange={(id) => form.setValues({ courseId: id, moduleId: null })}
        />
        {courseId !== null && <ModuleField courseId={courseId} {...form.bindField("moduleId")} />}
      </AssignmentFormFields>
    </FormScreen>
  );
}
