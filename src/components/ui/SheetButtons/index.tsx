import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/themes";

import { Button } from "../Button";

type SheetButtonsProps = {
  cancelLabel?: string;
  canSave: boolean;
  onCancel: () => void;
  onSave: () => void;
};

/** Cancel and Save on one line, which leaves a text field in view above the keyboard. */
export function SheetButtons({
  cancelLabel,
  canSave,
  onCancel,
  onSave,
}: SheetButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={cancelLabel ?? t("cancel")}
        variant="secondary"
        onPress={onCancel}
        style={styles.button}
      />
      <Button label={t("save")} disabled={!canSave} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
