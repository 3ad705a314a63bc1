import { zCourseColor } from "@/api/generated/zod.gen";
import { pickLeastUsedColor } from "@/modules/courses/model/courseColors";
import { COURSE_PALETTE } from "@/theme/coursePalette";

const [BLUE, ROSE] = COURSE_PALETTE;

test("the palette has a swatch for each colour that the API accepts", () => {
  expect(COURSE_PALETTE.map(({ light }) => light.foreground)).toEqual(zCourseColor.options);
});

test("the first course takes the first colour", () => {
  expect(pickLeastUsedColor([])).toBe(BLUE.light.foreground);
});

test("once every colour is taken, a course takes the least used one", () => {
  const courses = [...COURSE_PALETTE, BLUE].map(({ light }) => ({ color: light.foreground }));

  expect(pickLeastUsedColor(courses)).toBe(ROSE.light.foreground);
});
