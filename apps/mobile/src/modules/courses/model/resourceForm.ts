import { z } from "zod";

import type { Resource } from "@/api/generated";
import { zResourceCreate } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";

import { normalizeLink } from "./links";

export type ResourceInput = Pick<Resource, "title" | "url" | "note">;

export interface ResourceFormValues {
  title: string;
  url: string;
  note: string;
}

const apiFields = zResourceCreate.required().shape;

export const resourceSchema = z.object({
  title: createTextRule(apiFields.title, "Enter a title."),
  url: z.preprocess(
    (text: string) => normalizeLink(text) || null,
    createApiRule(apiFields.url, "Enter a web address without spaces, like example.edu/notes."),
  ),
  note: createTextRule(apiFields.note),
});

export const resourceWithModuleSchema = resourceSchema.extend({ moduleId: z.string().nullable() });

export function toResourceFormValues(resource: Partial<ResourceInput>): ResourceFormValues {
  return { title: resource.title ?? "", url: resource.url ?? "", note: resource.note ?? "" };
}
