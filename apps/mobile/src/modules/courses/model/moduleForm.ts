import { z } from "zod";

import type { CourseModule } from "@/api/generated";
import { zCourseModuleCreate } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";
import type { LocalDate } from "@/lib/time";

export type ModuleInput = Pick<CourseModule, "title" | "topics" | "startDate">;

export interface ModuleFormValues {
  title: string;
  /** One topic per line. */
  topics: string;
  startDate: LocalDate | null;
}

const LIST_BULLET_PATTERN = /^[-*•]\s+/;

const apiFields = zCourseModuleCreate.required().shape;

export const moduleSchema: z.ZodType<ModuleInput> = z.object({
  title: createTextRule(apiFields.title, "Enter a title."),
  topics: z.preprocess(parseTopics, createApiRule(apiFields.topics)),
  startDate: createApiRule(apiFields.startDate),
});

export function toModuleFormValues(courseModule: Partial<ModuleInput>): ModuleFormValues {
  return {
    title: courseModule.title ?? "",
    topics: courseModule.topics?.join("\n") ?? "",
    startDate: courseModule.startDate ?? null,
  };
}

function parseTopics(text: string): string[] {
  return text
    .split("\n")
    .map((line) => line.trim().replace(LIST_BULLET_PATTERN, ""))
    .filter((topic) => topic !== "");
}
