import { type ReactElement, useState } from "react";

import type { Option } from "../Option";
import { OptionSheet } from "../overlays/OptionSheet";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";
import type { FieldBinding } from "./useForm";

interface SelectFieldProps<Value> extends FieldProps, FieldBinding<Value> {
  options: readonly Option<Value>[];
}

/** A single choice among options that are too many or too long for chips. */
export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        {...field}
        text={selectedOption?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
