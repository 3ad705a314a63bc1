import { type BottomSheetBackdropProps, BottomSheetModal } from "@gorhom/bottom-sheet";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from "react";
import { BackHandler, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/theme";

import { SheetIdContext } from "./SheetIdContext";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./sheetParts";
import { pushSheet, removeSheet, requestSheetClose } from "./sheetStack";

interface SheetModalProps extends PropsWithChildren {
  /** Called for Close, the backdrop, Android's Back and a swipe. The parent unmounts the sheet. */
  onClose: () => void;
  /** Set to false when `onClose` may decline, because a swipe cannot be cancelled. */
  canSwipeToClose?: boolean;
}

/**
 * Presents its children, usually a `SheetLayout`, in a bottom sheet while it is mounted.
 *
 * The children render in a portal at the root and update one render after the parent. Keep the
 * state of text inputs inside the children, as `FormSheet` does, or the cursor jumps.
 */
export function SheetModal({
  onClose,
  canSwipeToClose = true,
  children,
}: SheetModalProps): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const notifyParent = useEffectEvent(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestSheetClose(id);
      return true;
    });
    pushSheet({ id, requestClose: () => notifyParent() });
    Keyboard.dismiss();
    modal?.present();

    return () => {
      subscription.remove();
      removeSheet(id);
      Keyboard.dismiss();
      // Without this, the library leaves a sheet on screen that unmounts before its first layout.
      modal?.dismiss();
    };
  }, [id]);

  // A new function would remount the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestSheetClose(id)} />
    ),
    [id],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={canSwipeToClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => requestSheetClose(id)}
    >
      <SheetIdContext value={id}>{children}</SheetIdContext>
    </BottomSheetModal>
  );
}
