import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { BackgroundFade } from "@/components/layout/BackgroundFade";
import { useBottomMargin } from "@/components/layout/bottomInsets";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
  applyOpacity,
  COMPACT_FONT_SCALE,
  makeStyles,
  radius,
  size,
  space,
  useTheme,
} from "@/theme";

import { SlidingIndicator } from "./SlidingIndicator";

/** Below this window width, "Calendar" fits its indicator only with smaller margins. */
const NARROW_WIDTH = 360;

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Home", icon: "home" },
  { routeName: "courses", label: "Courses", icon: "library" },
  { routeName: "calendar", label: "Calendar", icon: "calendar-clear" },
  { routeName: "tutor", label: "Tutor", icon: "sparkles" },
  { routeName: "profile", label: "Profile", icon: "person" },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomMargin();
  const paddingHorizontal = useWindowDimensions().width < NARROW_WIDTH ? space.sm : space.lg;
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);

  return (
    <View style={[styles.overlay, { paddingBottom, paddingHorizontal }]}>
      <View style={styles.backdrop}>
        <BackgroundFade height={size.tabBar} />
      </View>
      <View style={styles.capsule}>
        <View role="tablist" style={styles.tabs}>
          <SlidingIndicator
            selectedIndex={selectedIndex}
            itemCount={TABS.length}
            color={colors.primaryContainer}
          />
          {TABS.map(({ routeName, label, icon }, index) => {
            const color = index === selectedIndex ? "primary" : "textSecondary";
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={label}
                aria-selected={index === selectedIndex}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <Icon name={icon} size={22} color={colors[color]} />
                <Text
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  backdrop: {
    position: "absolute",
    top: size.tabBar - space.xl,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  capsule: {
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: applyOpacity(colors.surface, 0.97),
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1, paddingBottom: 2 },
}));
