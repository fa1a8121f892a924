import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { Keyboard } from "react-native";

import { SHEET_HOST_NAME } from "./SheetHost";
import { SheetPanel, type SheetProps } from "./SheetPanel";

export { SheetHost } from "./SheetHost";

/**
 * A bottom sheet that is open while it is mounted. It steps aside while another screen, such as the
 * Paywall, covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  // A keyboard that the screen opened would cover the sheet. The portal mounts the panel one render
  // later, so a field with `autoFocus` keeps its focus.
  useEffect(() => Keyboard.dismiss(), []);

  if (!useIsFocused()) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetPanel {...props} />
    </Portal>
  );
}
