import { Portal, PortalProvider } from "@gorhom/portal";
import type { PropsWithChildren } from "react";

// The library's mock renders a modal in place, where `SheetUnderlay` would hide it with the screen.
export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetModal({ children }: PropsWithChildren) {
  return <Portal>{children}</Portal>;
}
