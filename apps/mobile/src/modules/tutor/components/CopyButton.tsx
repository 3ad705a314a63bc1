import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";

import { showToast } from "@/components/overlays/toast";
import { TextButton } from "@/components/TextButton";

/** `itemName` is a noun such as "code". */
export function CopyButton({ text, itemName }: { text: string; itemName: string }): ReactElement {
  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text);
    showToast({ message: isCopied ? "Copied" : "Couldn't copy that.", isError: !isCopied });
  }

  return (
    <TextButton
      label="Copy"
      accessibilityLabel={`Copy ${itemName}`}
      icon="copy"
      color="textSecondary"
      onPress={() => void copyText()}
    />
  );
}
