import type { ListSection } from "@/components/layout/ScreenSectionList";
import type { TextButtonProps } from "@/components/TextButton";

export type AddAction = Required<
  Pick<TextButtonProps, "label" | "accessibilityLabel" | "icon" | "onPress">
>;

/** Returns the "Add" button of a section header. */
export function createAddAction(accessibilityLabel: string, onPress: () => void): AddAction {
  return { label: "Add", accessibilityLabel, icon: "add", onPress };
}

/** Puts `action` in the header of the first section that has rows. */
export function attachAddAction<Row>(
  sections: readonly ListSection<Row>[],
  action: AddAction,
): ListSection<Row>[] {
  const firstSection = sections.find(({ rows }) => rows.length > 0);
  return sections.map((section) => (section === firstSection ? { ...section, action } : section));
}
