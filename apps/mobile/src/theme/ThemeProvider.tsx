import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { Appearance as NativeAppearance, useColorScheme } from "react-native";

import { useRequiredContext } from "@/lib/useRequiredContext";
import { useServices } from "@/services/Services";

import { type ColorScheme, type Theme, themes } from "./theme";

export type Appearance = ColorScheme | "system";

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const APPEARANCE_KEY = "appearance";

const ThemeContext = createContext(themes.light);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { storage } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [appearance, setAppearance] = useState(() =>
    parseAppearance(storage.getString(APPEARANCE_KEY)),
  );

  // Native dialogs, menus, scroll indicators and the keyboard read the platform's scheme.
  useEffect(() => {
    NativeAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      appearance,
      setAppearance: (nextAppearance) => {
        storage.set(APPEARANCE_KEY, nextAppearance);
        setAppearance(nextAppearance);
      },
    }),
    [appearance, storage],
  );

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={themes[appearance === "system" ? systemScheme : appearance]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, "ThemeProvider");
}

function parseAppearance(storedValue: string | undefined): Appearance {
  return storedValue === "light" || storedValue === "dark" ? storedValue : "system";
}
