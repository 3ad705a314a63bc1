import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { applyOpacity, type ColorRole, makeStyles, radius, space, useTheme } from "@/theme";

const PAGE_WIDTH = 156;
const PAGE_HEIGHT = 200;
const BEAM_HEIGHT = 52;
const SCAN_DURATION_MS = 1800;

const TEXT_LINES: { width: DimensionValue; color: ColorRole; startsParagraph?: boolean }[] = [
  { width: "100%", color: "outline" },
  { width: "88%", color: "sunsetContainer" },
  { width: "100%", color: "outline", startsParagraph: true },
  { width: "74%", color: "sunsetContainer" },
  { width: "100%", color: "outline" },
  { width: "84%", color: "outline", startsParagraph: true },
  { width: "56%", color: "outline" },
];

/** A page of a syllabus. While `isScanning`, a beam passes over it. */
export function DocumentIllustration({ isScanning }: { isScanning: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.title} />
      {TEXT_LINES.map(({ width, color, startsParagraph }, index) => (
        <View
          key={index}
          style={[
            styles.line,
            startsParagraph && styles.paragraph,
            { width, backgroundColor: colors[color] },
          ]}
        />
      ))}
      {isScanning && <ScanBeam />}
    </View>
  );
}

function ScanBeam(): ReactElement {
  const styles = useStyles();
  const { sunsetMark } = useTheme().colors;
  const offset = useSharedValue(-BEAM_HEIGHT);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(PAGE_HEIGHT, { duration: SCAN_DURATION_MS }), -1));
  }, [offset]);

  return (
    <Animated.View style={[styles.beam, position]}>
      <LinearGradient
        colors={[applyOpacity(sunsetMark, 0), applyOpacity(sunsetMark, 0.3)]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  page: {
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    alignSelf: "center",
    gap: 10,
    padding: 18,
    paddingTop: space.xl,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: "-3deg" }],
  },
  title: { width: "60%", height: 11, borderRadius: space.xs, backgroundColor: colors.primary },
  line: { height: 7, borderRadius: radius.pill },
  paragraph: { marginTop: 10 },
  beam: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: BEAM_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.sunsetMark,
  },
}));
