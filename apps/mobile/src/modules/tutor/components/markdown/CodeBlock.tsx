import type { Tokens } from "marked";
import type { ReactElement } from "react";
import { Text as NativeText, ScrollView, View } from "react-native";

import { Text } from "@/components/Text";
import { COURSE_PALETTE, makeStyles, space } from "@/theme";

import { highlightCode } from "../../model/markdown/highlightCode";
import { CopyButton } from "../CopyButton";
import { MONOSPACE_FONT } from "./monospaceFont";
import { Panel } from "./Panel";

const [BLUE, ROSE, GREEN] = COURSE_PALETTE;

export function CodeBlock({ token }: { token: Tokens.Code }): ReactElement {
  const styles = useStyles();
  const language = token.lang?.toLowerCase() ?? "";

  return (
    <Panel>
      <View style={styles.header}>
        <Text variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.title}>
          {language || "code"}
        </Text>
        <CopyButton text={token.text} itemName="code" />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.body}>
        <Text selectable style={styles.code}>
          {highlightCode(token.text, language).map((span, index) => (
            <NativeText key={index} style={styles[span.kind]}>
              {span.text}
            </NativeText>
          ))}
        </Text>
      </ScrollView>
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: 14, paddingVertical: space.md },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 20 },
  plain: { color: colors.text },
  comment: { color: colors.textSecondary },
  keyword: { color: BLUE[scheme].foreground },
  number: { color: ROSE[scheme].foreground },
  string: { color: GREEN[scheme].foreground },
}));
