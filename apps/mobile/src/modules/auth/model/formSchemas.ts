import { z } from "zod";

import { zSignInRequest, zSignUpRequest } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";

const api = zSignUpRequest.shape;

export const PASSWORD_RULE_TEXT = `Use at least ${api.password.minLength} characters.`;

export const displayNameRule = createTextRule(api.displayName, "Enter your name.");
const emailRule = createTextRule(api.email, "Enter an address like you@school.edu.");
const newPasswordRule = createApiRule(api.password, PASSWORD_RULE_TEXT);

export const signInSchema = z.object({
  email: emailRule,
  password: createApiRule(zSignInRequest.shape.password, "Enter your password."),
});

export const signUpSchema = z.object({
  displayName: displayNameRule,
  email: emailRule,
  password: newPasswordRule,
});

export const passwordResetSchema = z.object({ email: emailRule, password: newPasswordRule });
