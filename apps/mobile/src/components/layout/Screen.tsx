import { LinearGradient } from "expo-linear-gradient";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, useTheme } from "@/theme";

/** Content that every screen shows below the status bar, such as the offline notice. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenProps extends PropsWithChildren {
  /** The colour at the top of the background gradient. */
  tint?: string;
}

export function Screen({ tint, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LinearGradient
        colors={[tint ?? colors.primaryContainer, colors.background]}
        style={styles.gradient}
      />
      {notice}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: "38%" },
}));
