import { layOutDay } from "@/modules/calendar/model/dayLayout";

function listColumns(...ranges: [number, number][]) {
  const placements = layOutDay(
    ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute })),
  );
  return placements.map(({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`);
}

test("consecutive items each take the full width", () => {
  expect(listColumns([540, 600], [600, 660])).toEqual(["1 of 1", "1 of 1"]);
});

test("overlapping items sit side by side", () => {
  expect(listColumns([540, 630], [600, 660])).toEqual(["1 of 2", "2 of 2"]);
});

test("an item reuses a column that has become free", () => {
  expect(listColumns([540, 600], [570, 720], [630, 690])).toEqual(["1 of 2", "2 of 2", "1 of 2"]);
});

test("a five-minute item does not cover the next one when it is drawn taller", () => {
  expect(listColumns([540, 545], [550, 600])).toEqual(["1 of 2", "2 of 2"]);
});

test("an item at 23:55 is drawn inside its day", () => {
  const [placement] = layOutDay([{ startMinute: 1435, endMinute: 1440 }]);

  expect(placement).toMatchObject({ startMinute: 1410, endMinute: 1440 });
});
