import { useEffect, useState } from "react";

const REVEAL_INTERVAL_MS = 50;
/** The part of the hidden text that each interval reveals, so a fast model is never far ahead. */
const REVEAL_FRACTION = 0.3;

/** Spreads each batch of a stream over time, because the server sends only five a second. */
export function useRevealedText(text: string, isStreaming: boolean): string {
  const [revealedLength, setRevealedLength] = useState(text.length);
  const hasHiddenText = isStreaming && revealedLength < text.length;

  useEffect(() => {
    if (!hasHiddenText) {
      return undefined;
    }
    const minLength = revealedLength + Math.ceil((text.length - revealedLength) * REVEAL_FRACTION);
    const wordEndIndex = text.indexOf(" ", minLength);
    const nextLength = wordEndIndex === -1 ? text.length : wordEndIndex;
    const timer = setTimeout(() => setRevealedLength(nextLength), REVEAL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasHiddenText, revealedLength, text]);

  return hasHiddenText ? text.slice(0, revealedLength) : text;
}
