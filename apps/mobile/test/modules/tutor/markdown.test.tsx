import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { Markdown } from "@/modules/tutor/components/markdown/Markdown";
import { highlightCode } from "@/modules/tutor/model/markdown/highlightCode";
import { typesetFormula } from "@/modules/tutor/model/markdown/typesetFormula";

function renderMarkdown(text: string, { isPartial = false } = {}) {
  render(<Markdown text={text} isPartial={isPartial} />);
}

function listFormulas() {
  return screen.queryAllByRole("img").map((formula) => formula.props["aria-label"]);
}

describe("mathematics", () => {
  test.each([
    ["Let $x_1 * y_2$ be $2$.", ["x_1 * y_2", "2"]],
    ["So \\(a < b\\) and **$c$**.", ["a < b", "c"]],
    ["Subtract:\n$$\n2x\n- 3\n=\n8\n$$\nDone.", ["2x\n- 3\n=\n8"]],
    ["Then \\[\\frac{8}{2}\\] follows.", ["\\frac{8}{2}"]],
    ["1. First\n\n   $$x^2$$", ["x^2"]],
    ["| f |\n| - |\n| $x^n$ |", ["x^n"]],
    ["It costs $5 for $n$ items.", ["n"]],
  ])("is typeset in %j", (text, expectedFormulas) => {
    renderMarkdown(text);

    expect(listFormulas()).toEqual(expectedFormulas);
  });

  test.each([
    "It costs $5.",
    "It rose from $5 to $10.",
    "Between $5-$10 each",
    "Pay $5 ($4.50 for members).",
    "An invalid $\\frac{1$ formula",
    "An unknown $\\nosuchmacro$",
    "An unfinished $$x + 1",
  ])("stays text in %j", (text) => {
    renderMarkdown(text);

    expect(screen.root).toHaveTextContent(text);
  });

  test("is part of its sentence for a screen reader", () => {
    renderMarkdown("Is **$2x = 8$** right?");

    expect(screen.getByLabelText("Is 2x = 8 right?")).toBeOnTheScreen();
  });

  test("is not typeset inside code", () => {
    renderMarkdown("`$x$`\n\n```\n$$y$$\n```");

    expect(listFormulas()).toEqual([]);
  });

  test.each([
    "\\begin{aligned} a &= b \\\\ c &= d \\end{aligned}",
    "\\begin{pmatrix} 1 \\\\ 2 \\\\ 3 \\\\ 4 \\end{pmatrix}",
    "\\overline{AB} \\in \\mathbb{R}",
    "\\cancel{2} \\boldsymbol{v} \\tag{1}",
  ])("draws %j without a nested svg element", (tex) => {
    expect(typesetFormula({ tex, isDisplay: true })?.svg.match(/<svg/g)).toHaveLength(1);
  });

  test("is not drawn beyond the maximum size", () => {
    expect(typesetFormula({ tex: "\\rule{900em}{900em}", isDisplay: true })).toBeNull();
  });
});

test.each([
  ["This is **bol", "This is bol"],
  ["Call `prin", "Call prin"],
  ["See [the no", "See the no"],
  ["Subtract:\n\n$$\\frac{1}{", "Subtract:"],
  ["Let $x^", "Let"],
  ["It costs $5 or", "It costs $5 or"],
  ["If a <b then", "If a <b then"],
])("the partial reply %j shows %j", (text, expectedText) => {
  renderMarkdown(text, { isPartial: true });

  expect(screen.root).toHaveTextContent(expectedText);
});

test("a remote image shows only its description", () => {
  renderMarkdown("![A graph](https://example.com/graph.png)");

  expect(screen.root).toHaveTextContent("A graph");
  expect(JSON.stringify(screen.toJSON())).not.toContain("example.com");
});

test("HTML stays text", () => {
  renderMarkdown('Use <img src="a.png"> here');

  expect(screen.root).toHaveTextContent('Use <img src="a.png"> here');
});

test("a web link opens", () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  renderMarkdown("[Notes](https://example.edu/notes)");

  fireEvent.press(screen.getByRole("link", { name: "Notes" }));

  expect(openUrl).toHaveBeenCalledWith("https://example.edu/notes");
});

test("a link with another scheme is plain text", () => {
  renderMarkdown("[Call](tel:5550100)");

  expect(screen.queryByRole("link")).not.toBeOnTheScreen();
});

test("highlighting does not look inside strings or comments", () => {
  const spans = highlightCode('if n // 2: say("# if") # if', "python");

  expect(spans.filter((span) => span.kind !== "plain")).toEqual([
    { kind: "keyword", text: "if" },
    { kind: "number", text: "2" },
    { kind: "string", text: '"# if"' },
    { kind: "comment", text: "# if" },
  ]);
});
