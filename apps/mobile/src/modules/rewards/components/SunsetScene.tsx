import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { space, useTheme } from "@/theme";
import { SUNSET_SCENE_COLORS } from "@/theme/sunsetScene";

const DRAWING_WIDTH = 280;
const SKY_HEIGHT = 124;
const SEA_HEIGHT = 84;
const CONTENT_OVERLAP = 46;
const OVERSCROLL_HEIGHT = 600;

/** A sunset as wide as the screen. The content that follows it overlaps the sea. */
export function SunsetScene(): ReactElement {
  const { sky, sun, sea, reflection } = SUNSET_SCENE_COLORS[useTheme().scheme];
  const height = SKY_HEIGHT + SEA_HEIGHT;

  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.overscroll, { backgroundColor: sky[0] }]} />
      <LinearGradient colors={sky} style={styles.sky} />
      <View style={[styles.sea, { backgroundColor: sea }]} />
      <Svg
        width={DRAWING_WIDTH}
        height={height}
        viewBox={`${-DRAWING_WIDTH / 2} ${-SKY_HEIGHT} ${DRAWING_WIDTH} ${height}`}
        style={styles.drawing}
      >
        <Path d={buildHalfDiscPath(116)} fill={sun} opacity={0.12} />
        <Path d={buildHalfDiscPath(90)} fill={sun} opacity={0.24} />
        <Path d={buildHalfDiscPath(64)} fill={sun} />
        <Path
          d="M-58 9h116M-36 18h72M-14 27h28"
          stroke={reflection}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.85}
        />
      </Svg>
    </View>
  );
}

/** The origin of the drawing is the middle of the horizon. */
function buildHalfDiscPath(radius: number): string {
  return `M${-radius} 0a${radius} ${radius} 0 0 1 ${2 * radius} 0z`;
}

const styles = StyleSheet.create({
  scene: { marginHorizontal: -space.lg, marginBottom: -CONTENT_OVERLAP },
  overscroll: { position: "absolute", bottom: "100%", width: "100%", height: OVERSCROLL_HEIGHT },
  sky: { height: SKY_HEIGHT },
  sea: { height: SEA_HEIGHT },
  drawing: { position: "absolute", alignSelf: "center" },
});
