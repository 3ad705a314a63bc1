import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { makeStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "../Icon";
import { SunMark } from "../SunMark";

const SUN_GLOW_SIZE = 200;
const ICON_GLOW_SIZE = 140;

/** The picture of an empty or error state: the sun mark, or `icon` on a stack of cards. */
export function Illustration({ icon }: { icon?: IconName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const glowSize = icon ? ICON_GLOW_SIZE : SUN_GLOW_SIZE;
  const glowColor = icon ? colors.primaryContainer : colors.sunsetContainer;

  return (
    <View aria-hidden style={[styles.frame, { width: glowSize, height: glowSize }]}>
      <Svg width={glowSize} height={glowSize} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.4} stopColor={glowColor} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
      </Svg>
      {icon ? (
        <View>
          <View style={[styles.card, styles.backCard]} />
          <View style={[styles.card, styles.frontCard]}>
            <Icon name={icon} size={34} color={colors.primary} />
          </View>
        </View>
      ) : (
        <View>
          <SunMark size={128} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: { alignItems: "center", justifyContent: "center" },
  card: { width: 72, height: 72, alignItems: "center", justifyContent: "center", borderRadius: 20 },
  backCard: {
    position: "absolute",
    opacity: 0.25,
    backgroundColor: colors.primary,
    transform: [{ rotate: "12deg" }, { translateX: 6 }],
  },
  frontCard: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: "-5deg" }],
  },
}));
