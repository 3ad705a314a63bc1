import type { ReactElement } from "react";

import { useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface OptionRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, onPress, ...rowProps }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        trailing={isSelected && <Icon name="checkmark-circle" size={22} color={colors.primary} />}
      />
    </Touchable>
  );
}
