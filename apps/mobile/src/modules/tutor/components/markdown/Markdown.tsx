import type { Token, Tokens } from "marked";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { type ColorRole, fontFamily, makeStyles, space } from "@/theme";

import {
  isSingleQuestion,
  isStepLabel,
  splitAtDisplayFormulas,
} from "../../model/markdown/paragraphs";
import {
  type MarkdownToken,
  narrowTokens,
  parseMarkdown,
  repairPartialMarkdown,
} from "../../model/markdown/parseMarkdown";
import { CodeBlock } from "./CodeBlock";
import { DisplayFormula } from "./Formula";
import { InlineText } from "./InlineText";
import { Table } from "./Table";

const BLOCK_GAP = 10;

interface MarkdownProps {
  text: string;
  /** Whether `text` may end in the middle of some markup. */
  isPartial: boolean;
}

export const Markdown = memo(function Markdown({ text, isPartial }: MarkdownProps): ReactElement {
  const styles = useStyles();
  const tokens = parseMarkdown((isPartial ? repairPartialMarkdown(text) : text).trim());

  return (
    <View style={styles.blocks}>
      {tokens.map((token, index) => (
        <MemoizedBlock key={index} token={token} isLast={index === tokens.length - 1} />
      ))}
    </View>
  );
});

interface BlockProps {
  token: MarkdownToken;
  isLast?: boolean;
  color?: ColorRole;
}

// Every chunk yields new tokens. Comparing their source re-renders only the block that grew.
const MemoizedBlock = memo(
  Block,
  (previous, next) => previous.token.raw === next.token.raw && previous.isLast === next.isLast,
);

function Block({ token, isLast = false, color }: BlockProps): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case "paragraph":
    case "text": {
      const isClosingQuestion = isLast && isSingleQuestion(token.text);
      return <Paragraph tokens={token.tokens} color={color} isEmphasized={isClosingQuestion} />;
    }
    case "heading":
      return <Heading token={token} />;
    case "formula":
      return <DisplayFormula token={token} />;
    case "code":
      return <CodeBlock token={token} />;
    case "table":
      return <Table token={token} />;
    case "list":
      return <List token={token} />;
    case "blockquote":
      return (
        <View style={[styles.blocks, styles.quote]}>
          <NestedBlocks tokens={token.tokens} color="textSecondary" />
        </View>
      );
    case "hr":
      return <View style={styles.rule} />;
    case "html":
      return <Text variant="chat">{token.raw.trim()}</Text>;
    default:
      return null;
  }
}

function NestedBlocks({ tokens, color }: { tokens: Token[]; color?: ColorRole }): ReactNode {
  return narrowTokens(tokens).map((token, index) => (
    <Block key={index} token={token} color={color} />
  ));
}

interface ParagraphProps {
  tokens: Token[] | undefined;
  color: ColorRole | undefined;
  isEmphasized: boolean;
}

function Paragraph({ tokens, color, isEmphasized }: ParagraphProps): ReactNode {
  const styles = useStyles();
  return splitAtDisplayFormulas(narrowTokens(tokens)).map((part, index) =>
    Array.isArray(part) ? (
      <InlineText
        key={index}
        tokens={part}
        variant="chat"
        color={color}
        style={isEmphasized && styles.emphasized}
      />
    ) : (
      <DisplayFormula key={index} token={part} />
    ),
  );
}

function Heading({ token }: { token: Tokens.Heading }): ReactElement {
  const styles = useStyles();
  const style = isStepLabel(token.text) ? styles.stepLabel : styles.heading;
  return <InlineText tokens={token.tokens} role="heading" variant="heading" style={style} />;
}

function List({ token }: { token: Tokens.List }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="chat" color="primary" align="center" style={styles.marker}>
            {token.ordered ? `${Number(token.start) + index}.` : "•"}
          </Text>
          <View style={[styles.list, styles.itemContent]}>
            <NestedBlocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blocks: { gap: BLOCK_GAP },
  emphasized: { fontFamily: fontFamily.semibold },
  heading: { marginTop: space.xs, lineHeight: 24 },
  stepLabel: {
    marginBottom: space.xs - BLOCK_GAP,
    color: colors.primary,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  quote: {
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: colors.primaryContainer,
  },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.outline },
  list: { gap: space.xs },
  item: { flexDirection: "row", gap: 6 },
  marker: { minWidth: 18, fontFamily: fontFamily.semibold },
  itemContent: { flex: 1 },
}));
