import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { SegmentedControl } from "@/components/ui";
import { useScaleViewStore } from "@/hooks/useStores";
import { LABEL_MODES } from "@/lib/scales";

/** Switches a scale's labels between note names, intervals and degrees. */
export function ScaleLabelControl({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation("scales");
  const labelMode = useScaleViewStore((state) => state.labelMode);
  const selectLabelMode = useScaleViewStore((state) => state.selectLabelMode);
  return (
    <SegmentedControl
      aria-label={t("labels")}
      choices={LABEL_MODES.map((value) => ({ value, label: t(`labelModes.${value}`) }))}
      value={labelMode}
      onChange={selectLabelMode}
      style={style}
    />
  );
}
