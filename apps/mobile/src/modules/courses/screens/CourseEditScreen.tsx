import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { goBack } from "@/lib/goBack";
import { useRow } from "@/sync/hooks";

import { CourseEditor } from "../components/CourseEditor";
import { MissingRowScreen } from "../components/MissingRowScreen";

export function CourseEditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useRow("courses", id);
  return course ? (
    <CourseEditor course={course} onSaved={goBack} />
  ) : (
    <MissingRowScreen itemName="course" />
  );
}
