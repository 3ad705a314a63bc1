import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Text } from "@/components/Text";
import { space, useTheme } from "@/theme";

import type { FormulaToken } from "../../model/markdown/parseMarkdown";
import { type FormulaDrawing, typesetFormula } from "../../model/markdown/typesetFormula";
import { Panel } from "./Panel";

// TeX's lower-case letters are shorter than Figtree's, and match the chat text at this size.
const INLINE_FONT_SIZE = 17;
const DISPLAY_FONT_SIZE = 20;
const MIN_DISPLAY_FONT_SIZE = 15;
/** The screen's margins, and the padding of a panel or the indent of a list. */
const HORIZONTAL_INSET = 68;

/** A formula within a line of text. It shrinks to fit the line, because it cannot wrap. */
export function InlineFormula({ token }: { token: FormulaToken }): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const drawing = typesetFormula({ tex: token.tex, isDisplay: false });
  if (!drawing) {
    return <>{token.raw}</>;
  }
  const fontSize = Math.min(INLINE_FONT_SIZE * fontScale, fitFontSize(drawing, windowWidth));
  const descent = (drawing.height - drawing.ascent) * fontSize;

  // The bottom edge of an inline view is the baseline. The drawing is positioned from that edge,
  // because Android enlarges the view by the font scale.
  return (
    <View
      accessible
      role="img"
      aria-label={token.tex}
      style={{ width: drawing.width * fontSize, height: drawing.ascent * fontSize }}
    >
      <View style={[styles.overflowing, { bottom: -descent }]}>
        <Drawing drawing={drawing} fontSize={fontSize} />
      </View>
    </View>
  );
}

/** A formula in a panel. A wide one shrinks while it stays legible, and then scrolls. */
export function DisplayFormula({ token }: { token: FormulaToken }): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const drawing = typesetFormula(token);
  if (!drawing) {
    return <Text variant="chat">{token.raw.trim()}</Text>;
  }
  const fontSize = Math.min(
    DISPLAY_FONT_SIZE * fontScale,
    Math.max(MIN_DISPLAY_FONT_SIZE * fontScale, fitFontSize(drawing, windowWidth)),
  );

  return (
    <Panel>
      <ScrollView horizontal contentContainerStyle={styles.display}>
        <View accessible role="img" aria-label={token.tex}>
          <Drawing drawing={drawing} fontSize={fontSize} />
        </View>
      </ScrollView>
    </Panel>
  );
}

function Drawing(props: { drawing: FormulaDrawing; fontSize: number }): ReactElement {
  const { drawing, fontSize } = props;
  return (
    <SvgXml
      xml={drawing.svg}
      width={drawing.width * fontSize}
      height={drawing.height * fontSize}
      color={useTheme().colors.text}
    />
  );
}

function fitFontSize(drawing: FormulaDrawing, windowWidth: number): number {
  return (windowWidth - HORIZONTAL_INSET) / drawing.width;
}

const styles = StyleSheet.create({
  overflowing: { position: "absolute", left: 0 },
  display: { flexGrow: 1, justifyContent: "center", padding: space.lg },
});
