import { z } from "zod";

import { zUserUpdate } from "@/api/generated/zod.gen";
import { createTextRule } from "@/lib/fieldRules";
import { displayNameRule } from "@/modules/auth/model/formSchemas";

export const profileSchema = z.object({
  displayName: displayNameRule,
  school: createTextRule(zUserUpdate.required().shape.school),
});
