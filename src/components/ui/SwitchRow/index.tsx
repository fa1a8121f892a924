import type { ReactElement } from "react";

import { haptics } from "../haptics";
import type { Icon } from "../icon";
import { ListRow } from "../ListRow";
import { Switch } from "../Switch";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** A status beside the switch. */
  value?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={disabled}
          onValueChange={(nextIsOn) => {
            haptics.playSelection();
            onChange(nextIsOn);
          }}
        />
      }
    />
  );
}
