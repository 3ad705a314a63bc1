import type { Token, Tokens } from "marked";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Text as NativeText, type StyleProp, type TextStyle } from "react-native";

import { openLink } from "@/components/openLink";
import { Text } from "@/components/Text";
import { fontFamily, makeStyles } from "@/theme";

import { buildAccessibilityLabel } from "../../model/markdown/paragraphs";
import { type MarkdownToken, narrowTokens } from "../../model/markdown/parseMarkdown";
import { InlineFormula } from "./Formula";
import { MONOSPACE_FONT } from "./monospaceFont";

const WEB_URL_PATTERN = /^https?:\/\//i;
const HTML_BREAK_PATTERN = /^<br ?\/?>$/i;

interface InlineTextProps extends Omit<ComponentProps<typeof Text>, "children"> {
  tokens: Token[];
}

export function InlineText({ tokens, style, ...props }: InlineTextProps): ReactElement {
  const styles = useStyles();
  const label = buildAccessibilityLabel(narrowTokens(tokens));
  return (
    <Text {...props} aria-label={label} style={[styles.text, style]}>
      <InlineTokens tokens={tokens} />
    </Text>
  );
}

/** The spans are bare native texts, so they inherit the style of the enclosing `Text`. */
function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <InlineToken key={index} token={token} />);
}

function InlineToken({ token }: { token: MarkdownToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return <Span tokens={token.tokens} style={styles[token.type]} />;
    case "codespan":
      return <NativeText style={styles.code}>{token.text}</NativeText>;
    case "formula":
      return <InlineFormula token={token} />;
    case "link":
      return <Link token={token} />;
    case "br":
      return "\n";
    case "html":
      return HTML_BREAK_PATTERN.test(token.raw) ? "\n" : token.raw;
    // An image shows only its description: loading it would disclose the chat to its host.
    case "image":
    case "escape":
    case "text":
      return token.text;
    default:
      return token.raw;
  }
}

function Span({ tokens, style }: { tokens: Token[]; style: StyleProp<TextStyle> }): ReactElement {
  return (
    <NativeText style={style}>
      <InlineTokens tokens={tokens} />
    </NativeText>
  );
}

function Link({ token }: { token: Tokens.Link }): ReactElement {
  const styles = useStyles();
  const label = <InlineTokens tokens={token.tokens} />;
  if (!WEB_URL_PATTERN.test(token.href)) {
    return label;
  }
  return (
    <NativeText role="link" style={styles.link} onPress={() => openLink(token.href)}>
      {label}
    </NativeText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A native text clips by default, which would cut off a fraction on its last line.
  text: { overflow: "visible" },
  strong: { fontFamily: fontFamily.bold },
  em: { fontFamily: fontFamily.italic },
  del: { textDecorationLine: "line-through" },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14, color: colors.primary },
  link: { color: colors.primary, textDecorationLine: "underline" },
}));
