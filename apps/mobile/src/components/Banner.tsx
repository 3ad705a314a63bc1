import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, space, type ToneName, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

interface BannerProps {
  tone: Exclude<ToneName, "neutral">;
  /** An icon's name, or a drawing such as `SunMark`. */
  icon: IconName | ReactElement;
  title: string;
  message?: string;
  actions?: TextButtonProps[];
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, actions, style }: BannerProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, fill } = tones[tone];
  // The primary fill is the colour of the background gradient, so that tone is drawn as a card.
  const isCard = tone === "primary";
  const surface = isCard
    ? { backgroundColor: colors.surface, borderColor: colors.outline }
    : { backgroundColor: fill, borderColor: fill };

  return (
    <View style={[styles.banner, actions && styles.withActions, surface, style]}>
      {typeof icon === "string" ? <Icon name={icon} color={foreground} /> : icon}
      <View style={styles.body}>
        <Text
          role={tone === "danger" ? "alert" : undefined}
          variant="rowTitle"
          color={isCard ? "text" : tone}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={isCard ? "textSecondary" : tone}>
            {message}
          </Text>
        ) : null}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} color={tone} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  withActions: { alignItems: "flex-start", paddingBottom: 0 },
  body: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl },
});
