import { router } from "expo-router";
import type { ReactElement } from "react";

import { type ApiErrorCode, toApiError } from "@/api/ApiError";
import { getErrorMessage } from "@/api/errorMessages";
import { Banner } from "@/components/Banner";

interface RecoveryLink {
  label: string;
  pathname: "/sign-up" | "/reset-password";
}

const SIGN_UP_LINK: RecoveryLink = { label: "Create an account", pathname: "/sign-up" };
const RECOVERY_LINKS: Partial<Record<ApiErrorCode, RecoveryLink>> = {
  invalid_credentials: SIGN_UP_LINK,
  account_not_found: SIGN_UP_LINK,
  email_taken: { label: "Reset its password", pathname: "/reset-password" },
};

interface AuthErrorBannerProps {
  error: unknown;
  email: string;
}

/** Says why a request failed, and links to the screen that resolves it with `email` filled in. */
export function AuthErrorBanner({ error, email }: AuthErrorBannerProps): ReactElement {
  const link = RECOVERY_LINKS[toApiError(error).code];
  const actions = link && [
    {
      label: link.label,
      icon: "arrow-forward" as const,
      onPress: () => router.navigate({ pathname: link.pathname, params: { email } }),
    },
  ];

  return (
    <Banner tone="danger" icon="alert-circle" title={getErrorMessage(error)} actions={actions} />
  );
}
