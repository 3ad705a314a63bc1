import { buildCourseModule } from "@test/support/builders";

import { moduleSchema } from "@/modules/courses/model/moduleForm";
import { getNextPosition, planModuleMove } from "@/modules/courses/model/moduleOrder";

function parseTopics(topics: string) {
  return moduleSchema.safeParse({ title: "Cells", topics, startDate: null });
}

function buildModulesAt(...positions: number[]) {
  return positions.map((position) => buildCourseModule({ position }));
}

test.each(["Osmosis\nDiffusion", " Osmosis \r\n\r\nDiffusion\r\n", "• Osmosis\n- Diffusion"])(
  "the topics %j are read one per line",
  (text) => {
    expect(parseTopics(text).data?.topics).toEqual(["Osmosis", "Diffusion"]);
  },
);

test("too many topics are refused with the maximum", () => {
  const { error } = parseTopics("Topic\n".repeat(101));

  expect(error?.issues).toMatchObject([{ path: ["topics"], message: "List at most 100." }]);
});

test("a new module follows the last one, also after a deletion left a gap", () => {
  expect(getNextPosition(buildModulesAt(0, 4))).toBe(5);
});

test("moving a module changes only the positions that differ", () => {
  const modules = buildModulesAt(0, 1, 2);

  expect(planModuleMove(modules, 2, 1)).toEqual([
    { courseModule: modules[2], position: 1 },
    { courseModule: modules[1], position: 2 },
  ]);
});

test("modules that share a position can be reordered", () => {
  const modules = buildModulesAt(0, 0);

  expect(planModuleMove(modules, 1, 0)).toEqual([{ courseModule: modules[0], position: 1 }]);
});
