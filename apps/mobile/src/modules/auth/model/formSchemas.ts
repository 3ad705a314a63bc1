import { z } from "zod";

import { zSignInRequest, zSignUpRequest } from "@/api/generated/zod.gen";

export const MIN_PASSWORD_LENGTH = 8;

/** Returns a check against the server's own rule for a field, which sets the maximum length. */
function createApiCheck(apiSchema: z.ZodType): (value: string) => boolean {
  return (value) => apiSchema.safeParse(value).success;
}

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address.")
  .refine(createApiCheck(zSignInRequest.shape.email), "Enter an address like you@school.edu.");

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(createApiCheck(zSignUpRequest.shape.password), "Use a shorter password.");

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, "Enter your name.")
  .refine(createApiCheck(zSignUpRequest.shape.displayName), "Use a shorter name.");

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordResetSchema = z.object({ email: emailSchema, password: newPasswordSchema });
