import type { Conversation } from "@/api/generated";

export type StudyContext = Pick<Conversation, "courseId" | "assignmentId">;

/** The settings that are sent with each message. */
export type ChatSettings = StudyContext & Pick<Conversation, "stepMode">;

export const NO_CONTEXT: StudyContext = { courseId: null, assignmentId: null };

export function getInitialSettings({
  courseId = null,
  assignmentId = null,
}: Partial<StudyContext>): ChatSettings {
  return { courseId, assignmentId, stepMode: assignmentId !== null };
}
