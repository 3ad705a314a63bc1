import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, type Tone, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  /** An icon's name, or a drawing such as `SunMark`. */
  icon: IconName | ReactElement;
  tone?: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, fill } = tone ?? tones.primary;

  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      {typeof icon === "string" ? <Icon name={icon} size={19} color={foreground} /> : icon}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
});
