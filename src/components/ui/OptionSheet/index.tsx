import type { ReactElement } from "react";

import { haptics } from "../haptics";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

type OptionSheetProps<Value> = {
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** Picks one value from a list, and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              haptics.playSelection();
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
