import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ScreenList } from "@/components/layout/ScreenList";
import { Text } from "@/components/Text";

jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 60, width: 390, height: 60 } } };

function TitleList({ titles }: { titles: string[] }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ScreenList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

test("a layout event that arrives after its row was removed is ignored", () => {
  render(<TitleList titles={["Essay", "Quiz"]} />);
  const lastCell = screen.root.find(
    ({ type, props }) => typeof type === "string" && props.index === 1,
  );
  const { onLayout } = lastCell.props;

  screen.rerender(<TitleList titles={["Essay"]} />);

  expect(() => act(() => onLayout(LAYOUT_EVENT))).not.toThrow();
});
