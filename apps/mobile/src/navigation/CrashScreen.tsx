import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ErrorState } from "@/components/states/ErrorState";
import { ThemeProvider } from "@/theme";

/** The error boundary's screen. It replaces the root layout, so it provides its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <Screen>
        <ScreenScrollView>
          <ErrorState
            title="Something went wrong"
            message="Sundue couldn't show this screen. Your courses and changes are safe."
            onRetry={retry}
          />
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
