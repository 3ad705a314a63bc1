import type { ReactElement } from "react";

import type { TextVariant } from "@/theme";

import { Text } from "../Text";

const MAX_TITLE_VARIANT_LENGTH = 28;
const MAX_SUBTITLE_VARIANT_LENGTH = 60;

/** A detail screen's title. A long one is set smaller instead of being truncated. */
export function ScreenTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant={selectVariant(title.length)}>
      {title}
    </Text>
  );
}

function selectVariant(length: number): TextVariant {
  if (length <= MAX_TITLE_VARIANT_LENGTH) {
    return "title";
  }
  return length <= MAX_SUBTITLE_VARIANT_LENGTH ? "subtitle" : "heading";
}
