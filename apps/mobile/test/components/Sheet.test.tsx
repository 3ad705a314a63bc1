import { BottomSheetModal, BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { BackHandler, ScrollView, Text, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "@/components/overlays/Sheet";
import { SheetUnderlay } from "@/components/overlays/sheetStack";

function Wrapper({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <BottomSheetModalProvider>
        {" "}
        <SheetUnderlay>
          <Text>Screen content</Text>
          {children}{" "}
        </SheetUnderlay>
      </BottomSheetModalProvider>
    </SafeAreaInsetsContext>
  );
}

function renderSheet({ children }: PropsWithChildren = {}) {
  const onClose = jest.fn();
  render(
    <Sheet title="First" onClose={onClose}>
      {children}
    </Sheet>,
    { wrapper: Wrapper },
  );
  return { onClose };
}

test("an open sheet hides the screen from screen readers", () => {
  renderSheet();

  expect(screen.queryByText("Screen content")).toBeNull();
});

test("unmounting a sheet exposes the screen to screen readers again", () => {
  renderSheet();

  screen.rerender(<></>);

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

test("a second sheet hides the first from screen readers", () => {
  const { onClose } = renderSheet();

  screen.rerender(
    <Sheet title="First" onClose={onClose}>
      <Sheet title="Second" onClose={jest.fn()} />
    </Sheet>,
  );

  expect(screen.queryByRole("heading", { name: "First" })).toBeNull();
  expect(screen.getByRole("heading", { name: "Second" })).toBeOnTheScreen();
});

test("Android's Back closes the sheet instead of the screen", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const { onClose } = renderSheet();
  const pressBack = addEventListener.mock.lastCall?.[1] as () => boolean;

  const isHandled = pressBack();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the end of the closing animation does not call onClose again", () => {
  const { onClose } = renderSheet();
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props;
  screen.rerender(<></>);

  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});

test("a sheet that shrinks for the keyboard scrolls to its focused input", () => {
  const measureLayout = jest.fn((_content, report) => report(0, 500, 300, 100));
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout } as never);
  renderSheet();
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 400 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 216, animated: false });
});
