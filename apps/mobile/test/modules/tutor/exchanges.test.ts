import { buildMessage } from "@test/fakeApi/tutorRoutes";

import { buildConversationTitle } from "@/modules/tutor/model/draft";
import { type Exchange, mergeExchanges, pairMessages } from "@/modules/tutor/model/exchanges";

describe("pairMessages", () => {
  test.each([
    ["answered", [buildMessage(), buildMessage({ position: 1 })]],
    ["stopped", [buildMessage(), buildMessage({ position: 1, isInterrupted: true })]],
    ["pending", [buildMessage({ status: "sending" })]],
    ["failed", [buildMessage({ status: "failed" })]],
  ])("derives the status %s", (expectedStatus, messages) => {
    expect(pairMessages(messages)).toMatchObject([{ status: expectedStatus }]);
  });

  test("omits a reply whose question is on an older page", () => {
    expect(pairMessages([buildMessage({ position: 1 })])).toEqual([]);
  });
});

describe("mergeExchanges", () => {
  const [exchange] = pairMessages([buildMessage()]) as [Exchange];

  test.each([
    ["pending", "streaming", "streaming"],
    ["pending", "failed", "failed"],
    ["stopped", "streaming", "streaming"],
    ["answered", "failed", "answered"],
  ] as const)("resolves stored %s and local %s to %s", (stored, local, expectedStatus) => {
    const merged = mergeExchanges(
      [{ ...exchange, status: stored }],
      [{ ...exchange, status: local }],
    );

    expect(merged).toMatchObject([{ status: expectedStatus }]);
  });

  test("keeps a retried exchange before later ones", () => {
    const laterExchanges = pairMessages([buildMessage({ position: 2 })]);

    expect(mergeExchanges(laterExchanges, [exchange])).toEqual([exchange, ...laterExchanges]);
  });
});

test.each([
  ["collapses whitespace", " What is\n\na limit? ", "What is a limit?"],
  ["ends a long text at a word", "limits ".repeat(20), `${"limits ".repeat(8).trim()}…`],
  ["splits no emoji", `a${"🌅".repeat(70)}`, `a${"🌅".repeat(59)}…`],
  ["names a photo without text", "", "Photo of a problem"],
])("buildConversationTitle %s", (_behaviour, text, expectedTitle) => {
  expect(buildConversationTitle({ text, photoUri: null })).toBe(expectedTitle);
});
