import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/themes";

import { haptics } from "../haptics";
import type { Icon } from "../icon";
import { ListRow } from "../ListRow";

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
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={disabled}
          trackColor={{ false: colors.strongBorder, true: colors.switchTrack }}
          thumbColor={colors.switchThumb}
          onValueChange={(nextIsOn) => {
            haptics.playSelection();
            onChange(nextIsOn);
          }}
        />
      }
    />
  );
}
