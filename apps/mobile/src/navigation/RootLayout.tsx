import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ConfirmationOutlet } from "@/components/overlays/confirmation";
import { ToastOutlet } from "@/components/overlays/toast";
import { SessionManagerProvider } from "@/session/SessionManagerProvider";
import { ThemeProvider } from "@/theme";
import { FONT_ASSETS } from "@/theme/fonts";

import { RootStack } from "./RootStack";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SessionManagerProvider>
            <RootStack />
          </SessionManagerProvider>
          <ConfirmationOutlet />
          <ToastOutlet />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
