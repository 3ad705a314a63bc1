import type { ReactElement } from "react";
import { View } from "react-native";

import type { ExtractedAssignment } from "@/api/generated";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import { formatShortDate } from "@/lib/time";
import { makeStyles, radius, space } from "@/theme";

type Evidence = Pick<ExtractedAssignment, "sourceText" | "sourcePage"> &
  Partial<Pick<ExtractedAssignment, "sourceDateText" | "conflictingDate">>;

/** The syllabus's own words for an item, with its date highlighted. */
export function SourceQuote({ evidence }: { evidence: Evidence | null }): ReactElement | null {
  const styles = useStyles();
  const settings = useTimeSettings();
  if (!evidence?.sourceText) {
    return null;
  }
  const { sourceText, sourcePage, sourceDateText, conflictingDate } = evidence;
  const [before, highlight, after] = splitAround(sourceText, sourceDateText ?? "");
  const conflict =
    conflictingDate &&
    `page ${conflictingDate.sourcePage} says ${formatShortDate(conflictingDate.dueDate, settings)}`;

  return (
    <View style={styles.quote}>
      <Text variant="caption" color="textSecondary">
        “{before}
        <Text variant="captionStrong" style={styles.highlight}>
          {highlight}
        </Text>
        {after}”
      </Text>
      <Text variant="label" color="textSecondary">
        {joinDetails(`Page ${sourcePage}`, conflict)}
      </Text>
    </View>
  );
}

function splitAround(text: string, part: string): [string, string, string] {
  const index = text.indexOf(part);
  return index < 0 ? [text, "", ""] : [text.slice(0, index), part, text.slice(index + part.length)];
}

const useStyles = makeStyles(({ colors }) => ({
  quote: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  highlight: { backgroundColor: colors.warningContainer },
}));
