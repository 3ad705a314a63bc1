import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ListRow";
import type { Option } from "@/components/Option";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { type Appearance, useAppearance } from "@/theme";

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceRow(): ReactElement {
  const { appearance, setAppearance } = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="moon"
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
