import { advanceTime } from "@test/support/timers";
import { renderHook } from "@testing-library/react-native";

import { useRevealedText } from "@/modules/tutor/hooks/useRevealedText";

const TEXT = "Subtract three from both sides.";

function renderStream() {
  jest.useFakeTimers();
  const initialProps = { text: "Subtract", isStreaming: true };
  return renderHook(
    ({ text, isStreaming }: typeof initialProps) => useRevealedText(text, isStreaming),
    { initialProps },
  );
}

test("a batch is revealed a few whole words at a time", async () => {
  const { result, rerender } = renderStream();

  rerender({ text: TEXT, isStreaming: true });

  await advanceTime(50);
  expect(result.current).toBe("Subtract three from");
});

test("the whole text shows as soon as the stream ends", () => {
  const { result, rerender } = renderStream();

  rerender({ text: TEXT, isStreaming: false });

  expect(result.current).toBe(TEXT);
});
