import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

interface OpenSheet {
  id: string;
  requestClose: () => void;
}

/** The open sheets, from bottom to top. A sheet leaves before its closing animation starts. */
const useSheetStack = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

export function pushSheet(sheet: OpenSheet): void {
  useSheetStack.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
}

export function removeSheet(sheetId: string): void {
  useSheetStack.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) }));
}

/** Has no effect on a sheet that is already closing. */
export function requestSheetClose(sheetId: string): void {
  const { sheets } = useSheetStack.getState();
  sheets.find(({ id }) => id === sheetId)?.requestClose();
}

export function useTopSheetId(): string | undefined {
  return useSheetStack(({ sheets }) => sheets.at(-1)?.id);
}

/**
 * Hides its children from screen readers while a sheet is open. `aria-modal` cannot do that: it
 * hides only siblings on iOS, and Android ignores it.
 */
export function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isCovered = useTopSheetId() !== undefined;
  return (
    // A collapsable view would remount its native children when aria-hidden changes.
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
