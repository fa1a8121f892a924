import type { ReactElement } from "react";

import type { Icon } from "../icon";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

type MenuItem = {
  label: string;
  description?: string;
  icon: Icon;
  /** Called after `onClose`, so it may open another sheet. */
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
};

type MenuSheetProps = {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose: () => void;
};

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {items.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
