import type { CourseModule } from "@/api/generated";
import type { Option } from "@/components/Option";

interface PositionChange {
  courseModule: CourseModule;
  position: number;
}

/** Returns a sorted copy. Two offline devices can assign the same position. */
export function sortModules(modules: readonly CourseModule[]): CourseModule[] {
  return [...modules].sort(
    (a, b) => a.position - b.position || Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

export function getNextPosition(modules: readonly CourseModule[]): number {
  return Math.max(-1, ...modules.map(({ position }) => position)) + 1;
}

/** Lists the position changes that move the module at `fromIndex` to `toIndex`. */
export function planModuleMove(
  sortedModules: readonly CourseModule[],
  fromIndex: number,
  toIndex: number,
): PositionChange[] {
  const reordered = [...sortedModules];
  const movedModules = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...movedModules);
  return reordered
    .map((courseModule, position) => ({ courseModule, position }))
    .filter(({ courseModule, position }) => courseModule.position !== position);
}

/** Lists "None" and then each module, labelled like "3. Cell membranes". */
export function listModuleOptions(modules: readonly CourseModule[]): Option<string | null>[] {
  return [
    { value: null, label: "None" },
    ...sortModules(modules).map(({ id, title }, index) => ({
      value: id,
      label: `${index + 1}. ${title}`,
    })),
  ];
}
